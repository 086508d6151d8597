import type { BookingRelease } from './bookingRule';
import type { OpeningSchedule } from './bookingStatus';
import { addDays, compareIsoStrings, type LocalDate } from './dates';
import type { Park } from './park';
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

/**
 * Returns the trip day that a pending one-day booking is for. That day moves with the trip, so it
 * does not describe a confirmed booking.
 */
export function getDateToBook(reservation: Reservation, trip: TripDates): LocalDate | null {
    const { at, tripDayIndex } = reservation;
    if (at || tripDayIndex === null || !isPendingBooking(reservation)) {
        return null;
    }
    return addDays(trip.startDate, tripDayIndex);
}

/** The default is the park's reservation page, for the types that it sells. */
export function getBookingUrl(
    { url, type }: Reservation,
    park: Pick<Park, 'reserveUrl'>,
): string | null {
    return url ?? (type === 'lodging' || type === 'other' ? null : park.reserveUrl);
}

/** Returns `null` unless `reservation` is still to book. A typed opening has no `release`. */
export function getPendingSchedule(
    reservation: Reservation,
    release: BookingRelease | undefined,
    parkTimeZone: string,
): OpeningSchedule | null {
    const { opensAt, closesOn, closesAt, isEstimate } = reservation;
    const opensOn = opensAt ? getLocalDate(opensAt) : reservation.opensOn;
    if (!opensOn || !isPendingBooking(reservation)) {
        return null;
    }
    return {
        release: release ?? { timeZone: parkTimeZone, timeBasis: null },
        window: {
            opensOn,
            opensAt: opensAt ?? undefined,
            closesOn: closesOn ?? undefined,
            closesAt: closesAt ?? undefined,
            isEstimate,
        },
    };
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
