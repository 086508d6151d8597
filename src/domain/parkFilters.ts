import { getMonthProfile } from './monthProfile';
import type { Activity, Park } from './park';

export const VISIT_STATUSES = ['all', 'visited', 'unvisited'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

/** Fractions of the busiest month's visitors. Below `min`, most of a park is usually closed. */
const QUIET_CROWD_LEVEL = { min: 0.1, max: 0.5 };

export interface ParkFilters {
    visitStatus: VisitStatus;
    isReservationRequired: boolean;
    isFreeToEnter: boolean;
    /** 1 for January. */
    bestMonth: number | null;
    quietMonth: number | null;
    /** A park must offer all of them. */
    activities: Activity[];
}

export const NO_FILTERS: ParkFilters = {
    visitStatus: 'all',
    isReservationRequired: false,
    isFreeToEnter: false,
    bestMonth: null,
    quietMonth: null,
    activities: [],
};

export function matchesFilters(park: Park, filters: ParkFilters, isVisited: boolean): boolean {
    const { visitStatus, bestMonth, quietMonth } = filters;
    return (
        (visitStatus === 'all' || isVisited === (visitStatus === 'visited')) &&
        (!filters.isReservationRequired || park.reservation.status === 'required') &&
        (!filters.isFreeToEnter || park.feePolicy.rates.length === 0) &&
        (bestMonth === null || park.bestMonths.includes(bestMonth)) &&
        (quietMonth === null || isQuietMonth(park, quietMonth)) &&
        filters.activities.every((activity) => park.activities.includes(activity))
    );
}

export function countActiveFilters(filters: ParkFilters): number {
    const activeFlags = [
        filters.visitStatus !== 'all',
        filters.isReservationRequired,
        filters.isFreeToEnter,
        filters.bestMonth !== null,
        filters.quietMonth !== null,
    ];
    return activeFlags.filter(Boolean).length + filters.activities.length;
}

function isQuietMonth(park: Park, month: number): boolean {
    const { crowdLevel } = getMonthProfile(park, month);
    return crowdLevel >= QUIET_CROWD_LEVEL.min && crowdLevel <= QUIET_CROWD_LEVEL.max;
}
