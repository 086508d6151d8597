import { isPendingOrPausedBooking } from './computedBookings';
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
    /** The rules that cover a trip date. */
    rules: EntryRule[];
    /** The year for which `rules` were published. */
    rulesYear: number;
}

export function getEntryNotice(reservation: ParkReservation, trip: TripDates): EntryNotice {
    const tripDates = listTripDates(trip);
    const rules = reservation.rules.filter(({ startDate, endDate }) => {
        const season = { from: startDate.slice(5), to: endDate.slice(5) };
        return tripDates.some((date) => isInMonthDayRange(date, season));
    });
    // Across a new year, a requirement in the first year suffices, but its absence does not.
    const year = getYear(rules.length > 0 ? trip.startDate : trip.endDate);
    const { outlook, year: rulesYear } = reservation;
    const notice = { year, rules, rulesYear };

    if (year === rulesYear) {
        return { ...notice, basis: 'announced' };
    }
    if (year !== outlook.year) {
        return { ...notice, basis: 'not_announced' };
    }
    return outlook.status === 'not_required'
        ? { ...notice, basis: 'announced', rules: [] }
        : { ...notice, basis: outlook.status };
}

export function hasTimedEntry(reservations: Reservation[]): boolean {
    return reservations.filter(({ type }) => type === 'timed_entry').some(isBooked);
}

/** A typed timed entry names no area, so it counts only where `rules` has a single one. */
export function isEveryAreaBooked(rules: EntryRule[], reservations: Reservation[]): boolean {
    return rules.length === 1
        ? hasTimedEntry(reservations)
        : rules.every(({ bookingRuleId }) =>
              hasTimedEntry(reservations.filter((other) => other.bookingRuleId === bookingRuleId)),
          );
}

/** Requires a confirmation code, or `at` on a reservation that is not still to book. */
function isBooked(reservation: Reservation): boolean {
    return (
        hasConfirmation(reservation) ||
        (reservation.at !== null && !isPendingOrPausedBooking(reservation))
    );
}
