import type { BookingRelease, BookingRule } from './bookingRule';
import { getBookingWindows, type BookingWindow } from './bookingWindows';
import { addDays, countDaysBetween, isInMonthDayRange, type LocalDate } from './dates';
import type { Reservation } from './reservation';
import { countTripDays, listTripDates, type Trip } from './trip';

/** One release of a rule, applied to one date of a trip. */
export interface BookingOpening {
    trip: Trip;
    rule: BookingRule;
    release: BookingRelease;
    window: BookingWindow;
    arrivalDate: LocalDate;
    /** `null` for an overnight stay, which always starts on the trip's first night in season. */
    tripDayIndex: number | null;
    /** An earlier sale, other than a lottery, offers the same date. */
    isLaterRelease: boolean;
    /** The reservation that Remind me created for this opening. */
    reservation?: Reservation;
}

export function isOneDayBooking({ type }: BookingRule): boolean {
    return type !== 'campground' && type !== 'lodging';
}

/** Returns the openings for the trip day at `dayIndex`; none when that day is out of season. */
export function listDayOpenings(rule: BookingRule, trip: Trip, dayIndex: number): BookingOpening[] {
    const arrivalDate = addDays(trip.startDate, dayIndex);
    const tripDayIndex = isOneDayBooking(rule) ? dayIndex : null;
    let saleCount = 0;
    return getBookingWindows(rule, arrivalDate).map((window) => {
        const release = getRelease(rule, window.releaseId);
        const isSale = release.kind !== 'lottery';
        saleCount += Number(isSale);
        const isLaterRelease = isSale && saleCount > 1;
        return { trip, rule, release, window, arrivalDate, tripDayIndex, isLaterRelease };
    });
}

/** Returns the openings for the first trip day from `minDayIndex` on that has any. */
export function listFirstOpenings(
    rule: BookingRule,
    trip: Trip,
    minDayIndex = 0,
): BookingOpening[] {
    const dayCount = countTripDays(trip);
    // No stay starts on the departure day, unless that is the trip's only day.
    const arrivalDayCount = isOneDayBooking(rule) ? dayCount : Math.max(dayCount - 1, 1);
    for (let dayIndex = minDayIndex; dayIndex < arrivalDayCount; dayIndex += 1) {
        const openings = listDayOpenings(rule, trip, dayIndex);
        if (openings.length > 0) {
            return openings;
        }
    }
    return [];
}

/**
 * Returns the openings of `rule` with their reservations. A one-day booking has openings for
 * `selectedDayIndex` and for each day with a reservation, or else for the first day from `today`.
 */
export function listRuleOpenings(
    rule: BookingRule,
    trip: Trip,
    tripReservations: Reservation[],
    today: LocalDate,
    selectedDayIndex?: number,
): BookingOpening[] {
    const reservations = tripReservations.filter(({ bookingRuleId }) => bookingRuleId === rule.id);
    if (!isOneDayBooking(rule)) {
        return attachReservations(listFirstOpenings(rule, trip), reservations);
    }
    const reservedDayIndexes = reservations.map(({ tripDayIndex }) => tripDayIndex);
    const chosenOpenings = [...new Set([selectedDayIndex, ...reservedDayIndexes])]
        .flatMap((dayIndex) => dayIndex ?? [])
        .filter((dayIndex) => dayIndex < countTripDays(trip))
        .flatMap((dayIndex) => listDayOpenings(rule, trip, dayIndex));
    if (chosenOpenings.length > 0) {
        return attachReservations(chosenOpenings, reservations);
    }
    return listFirstOpenings(rule, trip, Math.max(countDaysBetween(trip.startDate, today), 0));
}

/** Returns the rules that are in season during `trip` but have no known sale date. */
export function listUndatedRules(rules: BookingRule[], trip: Trip): BookingRule[] {
    return rules
        .filter(({ releases }) => releases.length === 0)
        .filter(
            ({ season }) =>
                !season || listTripDates(trip).some((date) => isInMonthDayRange(date, season)),
        );
}

export function findOpeningReservation(
    { rule, release, tripDayIndex }: BookingOpening,
    tripReservations: Reservation[],
): Reservation | undefined {
    return tripReservations.find(
        (reservation) =>
            reservation.bookingRuleId === rule.id &&
            reservation.releaseId === release.id &&
            reservation.tripDayIndex === tripDayIndex,
    );
}

/** Returns a key that is unique within the opening's trip. */
export function getOpeningKey({ rule, release, tripDayIndex }: BookingOpening): string {
    return [rule.id, release.id, tripDayIndex].join(':');
}

function attachReservations(
    openings: BookingOpening[],
    reservations: Reservation[],
): BookingOpening[] {
    return openings.map((opening) => ({
        ...opening,
        reservation: findOpeningReservation(opening, reservations),
    }));
}

function getRelease(rule: BookingRule, releaseId: string): BookingRelease {
    const release = rule.releases.find(({ id }) => id === releaseId);
    if (!release) {
        throw new Error(`Unknown releaseId "${releaseId}" in rule "${rule.id}"`);
    }
    return release;
}
