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
 * Returns the items whose `dayIndex` must change with the trip's dates. When both dates move in the
 * same direction, the plan moves with them. Otherwise each item keeps its calendar date, and an
 * item before the new `startDate` becomes unscheduled.
 */
export function realignPlanItems(
    items: PlanItem[],
    previousDates: TripDates,
    dates: TripDates,
): PlanItem[] {
    const startShift = countDaysBetween(previousDates.startDate, dates.startDate);
    const endShift = countDaysBetween(previousDates.endDate, dates.endDate);
    if (startShift === 0 || Math.sign(startShift) === Math.sign(endShift)) {
        return [];
    }
    return items
        .filter(({ dayIndex }) => dayIndex < MAX_TRIP_DAYS)
        .map((item) => {
            const dayIndex = item.dayIndex - startShift;
            // No trip has a day at index MAX_TRIP_DAYS.
            return { ...item, dayIndex: dayIndex < 0 ? MAX_TRIP_DAYS : dayIndex };
        });
}
