import type { Trip } from './trip';
import type { Visit } from './visit';
import { listVisitDates } from './visitDates';

/** Returns whether `visit` was made from `trip` or has a date that overlaps it. */
export function isTripVisited(trip: Trip, visit: Visit | undefined): boolean {
    if (!visit) {
        return false;
    }
    const hasOverlappingDate = listVisitDates(visit).some(
        (date) =>
            date !== null &&
            date >= trip.startDate.slice(0, date.length) &&
            date <= trip.endDate.slice(0, date.length),
    );
    return hasOverlappingDate || visit.tripId === trip.id;
}
