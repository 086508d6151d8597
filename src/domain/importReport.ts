import type { UserData } from './changeSet';

export const IMPORT_OUTCOMES = ['added', 'updated', 'unchanged'] as const;

/** The number of the file's records that had each outcome. */
export type ImportCounts = Record<(typeof IMPORT_OUTCOMES)[number], number>;
export type ImportReport = Record<keyof UserData, ImportCounts>;

/** Returns the records of `merged` that are not the same objects as in `local`. */
export function findChangedRecords(local: UserData, merged: UserData): UserData {
    return {
        trips: excludeRecords(merged.trips, local.trips),
        reservations: excludeRecords(merged.reservations, local.reservations),
        visits: excludeRecords(merged.visits, local.visits),
        planItems: excludeRecords(merged.planItems, local.planItems),
        packingItems: excludeRecords(merged.packingItems, local.packingItems),
    };
}

export function createImportReport(
    local: UserData,
    imported: UserData,
    merged: UserData,
): ImportReport {
    const changed = findChangedRecords(local, merged);

    function countOutcomes(recordType: keyof UserData): ImportCounts {
        const changedCount = changed[recordType].length;
        const addedCount = merged[recordType].length - local[recordType].length;
        return {
            added: addedCount,
            updated: changedCount - addedCount,
            unchanged: imported[recordType].length - changedCount,
        };
    }

    return {
        trips: countOutcomes('trips'),
        reservations: countOutcomes('reservations'),
        visits: countOutcomes('visits'),
        planItems: countOutcomes('planItems'),
        packingItems: countOutcomes('packingItems'),
    };
}

export function hasImportedChanges(report: ImportReport): boolean {
    return Object.values(report).some(({ added, updated }) => added + updated > 0);
}

function excludeRecords<Entity>(records: Entity[], excludedRecords: Entity[]): Entity[] {
    const excluded = new Set(excludedRecords);
    return records.filter((record) => !excluded.has(record));
}
