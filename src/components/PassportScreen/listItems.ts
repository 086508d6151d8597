import { PARKS } from '../../catalog/parks';
import { listBadgeParkIds, type BadgeQuery } from '../../domain/badges';
import { splitIntoRows } from '../../domain/gridRows';
import { computeProgress, type Progress, type VisitsByParkId } from '../../domain/progress';
import { listRegionParks } from '../../domain/regions';

export type ListItem =
    | { type: 'progress' | 'map' | 'latestBadges' | 'regions' | 'emptyGrid' }
    | { type: 'gridHeader'; progress: Progress }
    | { type: 'gridRow'; parkIds: string[]; rowIndex: number; isLast: boolean };

/** A passport without visits omits the latest badges and the regions. */
export function buildListItems(
    visits: VisitsByParkId,
    query: BadgeQuery,
    columnCount: number,
): ListItem[] {
    const hasVisits = Object.keys(visits).length > 0;
    const visitItems: ListItem[] = hasVisits ? [{ type: 'latestBadges' }, { type: 'regions' }] : [];
    const regionParks = listRegionParks(PARKS, query.region);
    return [
        { type: 'progress' },
        { type: 'map' },
        ...visitItems,
        { type: 'gridHeader', progress: computeProgress(regionParks, visits) },
        ...buildGridItems(listBadgeParkIds(PARKS, visits, query), columnCount),
    ];
}

export function getItemKey(item: ListItem): string {
    return item.type === 'gridRow' ? `${item.type}-${item.rowIndex}` : item.type;
}

function buildGridItems(parkIds: string[], columnCount: number): ListItem[] {
    if (parkIds.length === 0) {
        return [{ type: 'emptyGrid' }];
    }
    return splitIntoRows(parkIds, columnCount).map((rowParkIds, rowIndex, rows) => ({
        type: 'gridRow',
        parkIds: rowParkIds,
        rowIndex,
        isLast: rowIndex === rows.length - 1,
    }));
}
