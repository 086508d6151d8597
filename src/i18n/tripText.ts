import { isPendingOrPausedBooking } from '../domain/computedBookings';
import { countDaysBetween, type LocalDate } from '../domain/dates';
import type { Reservation } from '../domain/reservation';
import { countTripDays, getTripPhase, type TripDates } from '../domain/trip';
import type { Formatter } from './formatter';

/** "4 nights", or "Day trip". */
export function formatTripLength(dates: TripDates, { t }: Formatter): string {
    const nightCount = countTripDays(dates) - 1;
    return nightCount === 0 ? t('trips.dayTrip') : t('trips.nights', { count: nightCount });
}

/** "In 127 days", "Tomorrow", "Day 2 of 5" or "Past trip". */
export function formatTripStatus(dates: TripDates, today: LocalDate, { t }: Formatter): string {
    const count = countDaysBetween(today, dates.startDate);
    switch (getTripPhase(dates, today)) {
        case 'upcoming':
            return count === 1 ? t('trips.tomorrow') : t('trips.startsIn', { count });
        case 'in_progress':
            return t('trips.dayOfTrip', {
                day: countTripDays({ startDate: dates.startDate, endDate: today }),
                total: countTripDays(dates),
            });
        case 'past':
            return t('trips.pastTrip');
    }
}

/** "2 bookings · 1 to book", or `null` without reservations. */
export function formatBookingCount(
    reservations: Reservation[],
    { t, joinFacts }: Formatter,
): string | null {
    if (reservations.length === 0) {
        return null;
    }
    const pendingCount = reservations.filter(isPendingOrPausedBooking).length;
    const bookedCount = reservations.length - pendingCount;
    return joinFacts(
        bookedCount > 0 && t('trips.bookings', { count: bookedCount }),
        pendingCount > 0 && t('trips.toBook', { count: pendingCount }),
    );
}
