import * as v from 'valibot';
import type { ChangeSet } from '../domain/changeSet';
import { GEAR_CATEGORIES, isGearId } from '../domain/gear';
import { packingItemSchema, type PackingItem } from '../domain/packingItem';
import type { PackingForm } from '../domain/packingList';
import type { Trip } from '../domain/trip';
import { commitChanges } from './commit.thunks';
import { selectFormatter } from './locale.selectors';
import { selectPackingItemsByKey } from './packing.selectors';
import type { AppThunk } from './store';

/** Creates the item `itemId`, or changes its name and category. */
export function savePackingItem(tripId: string, itemId: string, form: PackingForm): AppThunk {
    return commitChanges((state, now) => {
        const item = state.packingItems[itemId] ?? { id: itemId, tripId, createdAt: now };
        return { packingItems: [v.parse(packingItemSchema, { ...item, ...form, updatedAt: now })] };
    });
}

export function togglePackingEntry(trip: Trip, entryKey: string): AppThunk {
    return changeEntry(trip, entryKey, (item) => ({
        packingItems: [{ ...item, isPacked: !item.isPacked }],
    }));
}

/** A suggestion keeps its record, which prevents it from being suggested again. */
export function removePackingEntry(trip: Trip, entryKey: string): AppThunk {
    return changeEntry(trip, entryKey, (item) =>
        item.suggestionId === null
            ? { deletedPackingItemIds: [item.id] }
            : { packingItems: [{ ...item, isRemoved: true }] },
    );
}

/** Reverts the deletion of `item`, unless its trip has been deleted since. */
export function restorePackingItem(item: PackingItem): AppThunk {
    return commitChanges((state, now) =>
        item.tripId in state.trips ? { packingItems: [{ ...item, updatedAt: now }] } : {},
    );
}

export function restoreSuggestions(trip: Trip, suggestionIds: string[]): AppThunk {
    return commitChanges((state, now) => ({
        packingItems: suggestionIds
            .flatMap((suggestionId) => selectPackingItemsByKey(state, trip).get(suggestionId) ?? [])
            .map((item) => ({ ...item, isRemoved: false, updatedAt: now })),
    }));
}

/** Passes the record of `entryKey` to `buildChanges`. A suggestion's first change creates it. */
function changeEntry(
    trip: Trip,
    entryKey: string,
    buildChanges: (item: PackingItem) => ChangeSet,
): AppThunk {
    return (dispatch, _getState, { services }) =>
        dispatch(
            commitChanges((state, now) => {
                const item = selectPackingItemsByKey(state, trip).get(entryKey);
                if (item) {
                    return buildChanges({ ...item, updatedAt: now });
                }
                if (!isGearId(entryKey)) {
                    // An earlier write in the queue has deleted the item.
                    return {};
                }
                return buildChanges(
                    v.parse(packingItemSchema, {
                        id: services.createUuid(),
                        tripId: trip.id,
                        suggestionId: entryKey,
                        // The label in an app version that does not know this `suggestionId`.
                        name: selectFormatter(state).t(`packing.gear.${entryKey}`),
                        category: GEAR_CATEGORIES[entryKey],
                        createdAt: now,
                        updatedAt: now,
                    }),
                );
            }),
        );
}
