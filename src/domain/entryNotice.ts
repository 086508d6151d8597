import { isStillToBook } from './computedBookings';
import { getYear, isInMonthDayRange } from './dates';
import type { EntryRule, ParkReservation } from './park';
import { hasConfirmation, type Reservation } from './reservation';
import { listTripDates, type TripDates } from './trip';

/** What is known about entry reservations on a trip's dates. */
export interface EntryNotice {
    /**
     * `announced`: the park has published its rules for `year`. `standing_rule`: its rules have no
     * end date. `no_change_found`: a review found no new rule for `year`.
     */
    basis: 'announced' | 'standing_rule' | 'no_change_found' | 'not_announced';
    year: number;
    /** The rules that cover a trip date. With `not_announced`, they are of an earlier year. */
    rules: EntryRule[];
}

export function getEntryNotice(reservation: ParkReservation, trip: TripDates): EntryNotice {
    const tripDates = listTripDates(trip);
    const rules = reservation.rules.filter(({ startDate, endDate }) => {
        const season = { from: startDate.slice(5), to: endDate.slice(5) };
        return tripDates.some((date) => isInMonthDayRange(date, season));
    });
    // Across a new year, a requirement in the first year suffices, but its absence does not.
    const year = getYear(rules.length > 0 ? trip.startDate : trip.endDate);
    const { outlook } = reservation;

    if (year === reservation.year) {
        return { basis: 'announced', year, rules };
    }
    if (year !== outlook.year) {
        return { basis: 'not_announced', year, rules };
    }
    return outlook.status === 'not_required'
        ? { basis: 'announced', year, rules: [] }
        : { basis: outlook.status, year, rules };
}

export function hasTimedEntry(reservations: Reservation[]): boolean {
    return reservations.filter(({ type }) => type === 'timed_entry').some(isBooked);
}

/** Requires a confirmation code, or `at` on a reservation that is not still to book. */
function isBooked(reservation: Reservation): boolean {
    return hasConfirmation(reservation) || (reservation.at !== null && !isStillToBook(reservation));
}
