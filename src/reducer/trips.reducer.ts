import type { Action, Reducer } from '@reduxjs/toolkit';
import type { ChangeSet } from '../domain/changeSet';
import type { Trip } from '../domain/trip';
import { applyChanges } from './actions';
import { findTripRecords, updateRecordMap, type RecordMap } from './recordMap';

export function reduceTrips(state: RecordMap<Trip> = {}, action: Action): RecordMap<Trip> {
    if (!applyChanges.match(action)) {
        return state;
    }
    return updateRecordMap(state, 'id', action.payload.trips, action.payload.deletedTripIds);
}

export const reduceReservations = createTripChildReducer(
    (changes) => changes.reservations,
    (changes) => changes.deletedReservationIds,
);

export const reducePlanItems = createTripChildReducer(
    (changes) => changes.planItems,
    (changes) => changes.deletedPlanItemIds,
);

export const reducePackingItems = createTripChildReducer(
    (changes) => changes.packingItems,
    (changes) => changes.deletedPackingItemIds,
);

/** Mirrors a table whose `trip_id` has ON DELETE CASCADE. */
function createTripChildReducer<Entity extends { id: string; tripId: string }>(
    getUpserted: (changes: ChangeSet) => Entity[] | undefined,
    getDeletedIds: (changes: ChangeSet) => string[] | undefined,
): Reducer<RecordMap<Entity>> {
    return (state = {}, action) => {
        if (!applyChanges.match(action)) {
            return state;
        }
        const changes = action.payload;
        const cascadedIds = findTripRecords(state, changes.deletedTripIds).map(({ id }) => id);
        const deletedIds = [...(getDeletedIds(changes) ?? []), ...cascadedIds];
        return updateRecordMap(state, 'id', getUpserted(changes), deletedIds);
    };
}
