import type { BookingRelease } from './bookingRule';
import type { OpeningSchedule } from './bookingStatus';
import { addDays, compareIsoStrings, type LocalDate } from './dates';
import type { Park } from './park';
import { hasConfirmation, isPendingBooking, type Reservation } from './reservation';
import { isTripDate, type TripDates } from './trip';
import { getDateInZone, getLocalDate, toEpochMs } from './zonedTime';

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

/** The dates of a trip are dates in `parkTimeZone`. `at` takes precedence over `arrivalDate`. */
export function isOutsideTripDates(
    { at, arrivalDate }: Partial<Pick<Reservation, 'at' | 'arrivalDate'>>,
    trip: TripDates,
    parkTimeZone: string,
): boolean {
    const date = at ? getDateInZone(at, parkTimeZone) : arrivalDate;
    return date ? !isTripDate(date, trip) : false;
}

/** Returns the date of a confirmed or one-day computed booking, unless `at` states it. */
export function getBookingDate(reservation: Reservation, trip: TripDates): LocalDate | null {
    const { at, tripDayIndex, arrivalDate } = reservation;
    if (at) {
        return null;
    }
    if (hasConfirmation(reservation)) {
        return arrivalDate;
    }
    const isPendingDay = tripDayIndex !== null && isPendingBooking(reservation);
    return isPendingDay ? addDays(trip.startDate, tripDayIndex) : null;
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
