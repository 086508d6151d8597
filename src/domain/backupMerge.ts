import { assertUniqueIds } from './backupIntegrity';
import type { UserData } from './changeSet';
import type { Instant } from './dates';
import type { PackingItem } from './packingItem';
import type { Park } from './park';
import { resolveTripTitle } from './tripTitle';
import type { Visit } from './visit';
import { combineVisitDates, listVisitDates } from './visitDates';

interface MergeOptions {
    now: Instant;
    getPark(parkId: string): Pick<Park, 'name'>;
}

/**
 * Returns every record of `local`, merged with `imported`. A record that does not change is the
 * same object as in `local`. Throws a `BackupError` when one id names two different records.
 */
export function mergeUserData(
    local: UserData,
    imported: UserData,
    { now, getPark }: MergeOptions,
): UserData {
    const tripIds = new Set([...local.trips, ...imported.trips].map(getId));
    const importedTrips = imported.trips.map((trip) => ({
        ...trip,
        title: resolveTripTitle(trip.title, getPark(trip.parkId)),
    }));
    const importedVisits = imported.visits.map((visit) =>
        visit.tripId === null || tripIds.has(visit.tripId) ? visit : { ...visit, tripId: null },
    );

    const merged: UserData = {
        trips: mergeRecords(local.trips, importedTrips, getId, getLaterRecord),
        reservations: mergeRecords(
            local.reservations,
            imported.reservations,
            getId,
            getLaterRecord,
        ),
        visits: mergeRecords(
            local.visits,
            importedVisits,
            ({ parkId }) => parkId,
            (localVisit, importedVisit) => mergeVisits(localVisit, importedVisit, now),
        ),
        planItems: mergeRecords(local.planItems, imported.planItems, getId, getLaterRecord),
        packingItems: mergeRecords(
            local.packingItems,
            imported.packingItems,
            getPackingItemKey,
            mergePackingItems,
        ),
    };
    assertUniqueIds(merged);
    return merged;
}

function mergeRecords<Entity>(
    localRecords: Entity[],
    importedRecords: Entity[],
    getKey: (record: Entity) => string,
    resolveConflict: (local: Entity, imported: Entity) => Entity,
): Entity[] {
    const recordsByKey = new Map(localRecords.map((record) => [getKey(record), record]));
    for (const imported of importedRecords) {
        const key = getKey(imported);
        const existing = recordsByKey.get(key);
        recordsByKey.set(key, existing ? resolveConflict(existing, imported) : imported);
    }
    return [...recordsByKey.values()];
}

function getId({ id }: { id: string }): string {
    return id;
}

/** A tie keeps `local`. */
function getLaterRecord<Entity extends { updatedAt: Instant }>(
    local: Entity,
    imported: Entity,
): Entity {
    return imported.updatedAt > local.updatedAt ? imported : local;
}

/** Two devices assign different ids to their changes of the same suggestion. */
function getPackingItemKey({ id, tripId, suggestionId }: PackingItem): string {
    return suggestionId === null ? id : `${tripId}:${suggestionId}`;
}

/** The result keeps the local id, so it replaces the stored row. */
function mergePackingItems(local: PackingItem, imported: PackingItem): PackingItem {
    return getLaterRecord(local, { ...imported, id: local.id });
}

/** Visits with the same `createdAt` are edits of one record. Any others are combined. */
function mergeVisits(local: Visit, imported: Visit, now: Instant): Visit {
    if (local.createdAt === imported.createdAt) {
        return getLaterRecord(local, imported);
    }
    const localDates = new Set(listVisitDates(local));
    const addedDates = listVisitDates(imported).filter((date) => date && !localDates.has(date));
    const tripId = local.tripId ?? imported.tripId;
    if (addedDates.length === 0 && tripId === local.tripId) {
        return local;
    }
    const dates = combineVisitDates([...localDates, ...addedDates]);
    // `createdAt` remains the local one. With the imported one, a later edit on the other device
    // would count as an edit of the combined visit and erase the local dates.
    return { ...local, ...dates, tripId, updatedAt: now };
}
