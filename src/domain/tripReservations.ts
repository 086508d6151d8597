import { compareIsoStrings } from './dates';
import { isPendingBooking, type Reservation } from './reservation';
import type { TripDates } from './trip';
import { convertToZone, getLocalDate, toEpochMs } from './zonedTime';

/**
 * Returns the reservation `pinnedId`, then pending bookings by their opening, then the others by
 * their time. Reservations without a time are last.
 */
export function sortReservations(reservations: Reservation[], pinnedId?: string): Reservation[] {
    return [...reservations].sort(
        (first, second) =>
            Number(second.id === pinnedId) - Number(first.id === pinnedId) ||
            Number(isPendingBooking(second)) - Number(isPendingBooking(first)) ||
            getSortTimeMs(first) - getSortTimeMs(second) ||
            compareIsoStrings(first.createdAt, second.createdAt),
    );
}

/** The dates of a trip are dates in `parkTimeZone`. */
export function isOutsideTripDates(
    { at }: Pick<Reservation, 'at'>,
    { startDate, endDate }: TripDates,
    parkTimeZone: string,
): boolean {
    if (!at) {
        return false;
    }
    const date = getLocalDate(convertToZone(at, parkTimeZone));
    return date < startDate || date > endDate;
}

function getSortTimeMs(reservation: Reservation): number {
    const { at, opensAt, opensOn } = reservation;
    const isPending = isPendingBooking(reservation);
    const time = isPending ? opensAt : at;
    if (time) {
        return toEpochMs(time);
    }
    return isPending && opensOn ? Date.parse(opensOn) : Number.MAX_SAFE_INTEGER;
}
