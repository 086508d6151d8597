import { countDaysBetween, type LocalDate } from './dates';
import type { PlanItem } from './planItem';
import { countTripDays, getTripPhase, MAX_TRIP_DAYS, type TripDates } from './trip';

/** Returns the index of `today` in a trip in progress, and 0 in any other. */
export function getInitialDayIndex(trip: TripDates, today: LocalDate): number {
    const isInProgress = getTripPhase(trip, today) === 'in_progress';
    return isInProgress ? countDaysBetween(trip.startDate, today) : 0;
}

/** Returns the items whose day is no longer part of `trip`, in their planned order. */
export function listUnscheduledItems(trip: TripDates, items: PlanItem[]): PlanItem[] {
    const dayCount = countTripDays(trip);
    return items
        .filter(({ dayIndex }) => dayIndex >= dayCount)
        .sort(
            (first, second) =>
                first.dayIndex - second.dayIndex || first.sortIndex - second.sortIndex,
        );
}

/**
 * Returns the number to add to a day index when the trip's dates change. When both dates move in
 * the same direction, each day moves with them. Otherwise each day keeps its calendar date.
 */
export function getDayIndexShift(previousDates: TripDates, dates: TripDates): number {
    const startShift = countDaysBetween(dates.startDate, previousDates.startDate);
    const endShift = countDaysBetween(dates.endDate, previousDates.endDate);
    return Math.sign(startShift) === Math.sign(endShift) ? 0 : startShift;
}

/**
 * Returns the items whose `dayIndex` must change with the trip's dates. An item before the new
 * `startDate` becomes unscheduled.
 */
export function realignPlanItems(
    items: PlanItem[],
    previousDates: TripDates,
    dates: TripDates,
): PlanItem[] {
    const shift = getDayIndexShift(previousDates, dates);
    if (shift === 0) {
        return [];
    }
    return items
        .filter(({ dayIndex }) => dayIndex < MAX_TRIP_DAYS)
        .map((item) => {
            const dayIndex = item.dayIndex + shift;
            // No trip has a day at index MAX_TRIP_DAYS.
            return { ...item, dayIndex: dayIndex < 0 ? MAX_TRIP_DAYS : dayIndex };
        });
}
