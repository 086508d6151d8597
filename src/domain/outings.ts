import type { Drive, Hike, Park } from './park';
import type { PlanItem } from './planItem';

/** Identifies a hike or drive. `name` remains usable after `catalogId` has left the catalog. */
export type OutingReference = Pick<PlanItem, 'kind' | 'catalogId' | 'name'>;

export function findHike(park: Pick<Park, 'hikes'>, item: OutingReference): Hike | undefined {
    return item.kind === 'hike' ? park.hikes.find(({ id }) => id === item.catalogId) : undefined;
}

export function findDrive(park: Pick<Park, 'drives'>, item: OutingReference): Drive | undefined {
    return item.kind === 'drive' ? park.drives.find(({ id }) => id === item.catalogId) : undefined;
}
