import { compareIsoStrings } from './dates';
import type { Park } from './park';
import type { VisitStatus } from './parkFilters';
import type { VisitsByParkId } from './progress';
import { listRegionParks, type Region } from './regions';

export const BADGE_SORT_ORDERS = ['name', 'newest', 'oldest'] as const;
export type BadgeSortOrder = (typeof BADGE_SORT_ORDERS)[number];

export interface BadgeQuery {
    visitStatus: VisitStatus;
    /** `null` includes every region. */
    region: Region | null;
    sortOrder: BadgeSortOrder;
}

export const DEFAULT_BADGE_QUERY: BadgeQuery = {
    visitStatus: 'all',
    region: null,
    sortOrder: 'name',
};

/** Returns the visited parks by first visit, earliest first. An undated visit is the earliest. */
export function listEarnedParkIds(visits: VisitsByParkId): string[] {
    return Object.values(visits)
        .sort(
            (first, second) =>
                compareIsoStrings(first.visitedOn ?? '', second.visitedOn ?? '') ||
                compareIsoStrings(first.createdAt, second.createdAt),
        )
        .map(({ parkId }) => parkId);
}

/** `parks` must be sorted by name. Both date orders list the unvisited parks last. */
export function listBadgeParkIds(
    parks: readonly Park[],
    visits: VisitsByParkId,
    { visitStatus, region, sortOrder }: BadgeQuery,
): string[] {
    const parkIds = listRegionParks(parks, region)
        .map(({ id }) => id)
        .filter((id) => visitStatus === 'all' || visitStatus === getVisitStatus(id, visits));
    if (sortOrder === 'name') {
        return parkIds;
    }
    const earnedParkIds = listEarnedParkIds(visits).filter((id) => parkIds.includes(id));
    return [
        ...(sortOrder === 'newest' ? earnedParkIds.reverse() : earnedParkIds),
        ...parkIds.filter((id) => !(id in visits)),
    ];
}

function getVisitStatus(parkId: string, visits: VisitsByParkId): VisitStatus {
    return parkId in visits ? 'visited' : 'unvisited';
}
