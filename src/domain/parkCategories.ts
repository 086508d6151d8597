import type { Activity, Park } from './park';
import { matchesFilters, NO_FILTERS, type ParkFilters } from './parkFilters';

/**
 * Each activity with a park whose poster depicts it. Hiking and camping have no category, because
 * nearly all parks offer them.
 */
const ACTIVITY_COVERS: [Activity, string][] = [
    ['wildlife', 'katm'],
    ['stargazing', 'jotr'],
    ['scenic_driving', 'shen'],
    ['paddling', 'voya'],
    ['caves', 'cave'],
    ['snorkeling', 'bisc'],
    ['climbing', 'grte'],
    ['winter_sports', 'sequ'],
];

export type ParkCategoryId = 'best' | 'quiet' | 'free' | Activity;

export interface ParkCategory {
    id: ParkCategoryId;
    /** The filters that list the category's parks. */
    filters: ParkFilters;
    parkCount: number;
    coverParkId: string;
}

interface CategoryDefinition {
    id: ParkCategoryId;
    filters: Partial<ParkFilters>;
    coverParkId?: string;
}

/** Omits empty categories. The default cover is the busiest park that no other category shows. */
export function buildParkCategories(parks: readonly Park[], month: number): ParkCategory[] {
    const busiestFirst = [...parks].sort(
        (first, second) => second.annualVisitors - first.annualVisitors,
    );
    const categories: ParkCategory[] = [];
    const usedCoverIds = new Set(ACTIVITY_COVERS.map(([, parkId]) => parkId));

    for (const definition of defineCategories(month)) {
        const filters = { ...NO_FILTERS, ...definition.filters };
        const members = busiestFirst.filter((park) => matchesFilters(park, filters, false));
        const cover =
            members.find(({ id }) => id === definition.coverParkId) ??
            members.find(({ id }) => !usedCoverIds.has(id)) ??
            members[0];
        if (cover) {
            usedCoverIds.add(cover.id);
            const parkCount = members.length;
            categories.push({ id: definition.id, filters, parkCount, coverParkId: cover.id });
        }
    }
    return categories;
}

function defineCategories(month: number): CategoryDefinition[] {
    return [
        { id: 'best', filters: { bestMonth: month } },
        { id: 'quiet', filters: { quietMonth: month } },
        { id: 'free', filters: { isFreeToEnter: true } },
        ...ACTIVITY_COVERS.map(([id, coverParkId]) => ({
            id,
            filters: { activities: [id] },
            coverParkId,
        })),
    ];
}
