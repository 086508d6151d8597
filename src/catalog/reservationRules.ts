import type { BookingRelease, BookingRule } from '../domain/bookingRule';
import {
    isPausedBooking,
    isPendingOrPausedBooking,
    recomputeBooking,
} from '../domain/computedBookings';
import type { Reservation } from '../domain/reservation';
import type { Trip } from '../domain/trip';
import { isOutsideTripDates } from '../domain/tripReservations';
import { getBookingRule, hasBookingRule, listBookableRules } from './bookingRules';
import { getPark } from './parks';

// Joins stored reservations with the catalog's booking rules and parks.

/** A typed opening has no release, and a content update can remove one. */
export function findRelease(reservation: Reservation): BookingRelease | undefined {
    return findRule(reservation)?.releases.find(({ id }) => id === reservation.releaseId);
}

/** Returns `reservation` with its window for `trip`. One without a known rule is unchanged. */
export function recomputeReservation(reservation: Reservation, trip: Trip): Reservation {
    if (!findRule(reservation)) {
        return reservation;
    }
    const { parkId } = trip;
    return recomputeBooking(reservation, trip, listBookableRules(parkId), getPark(parkId).timeZone);
}

/** Returns why `reservation` does not apply to `trip`, or `null` when it does. */
export function getTripMismatch(
    reservation: Reservation,
    trip: Trip,
): 'otherPark' | 'outsideTrip' | null {
    const rule = findRule(reservation);
    if (rule && rule.parkId !== trip.parkId && !isPausedBooking(reservation)) {
        return 'otherPark';
    }
    const { timeZone } = getPark(trip.parkId);
    return isOutsideTripDates(reservation, trip, timeZone) ? 'outsideTrip' : null;
}

/** Omits the reservations that are booked for other dates or another park. */
export function listApplicableReservations(reservations: Reservation[], trip: Trip): Reservation[] {
    return reservations.filter(
        (reservation) =>
            isPendingOrPausedBooking(reservation) || getTripMismatch(reservation, trip) === null,
    );
}

function findRule({ bookingRuleId }: Reservation): BookingRule | undefined {
    const isKnown = bookingRuleId !== null && hasBookingRule(bookingRuleId);
    return isKnown ? getBookingRule(bookingRuleId) : undefined;
}
