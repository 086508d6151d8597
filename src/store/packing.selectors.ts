import { createSelector } from '@reduxjs/toolkit';
import { getPark } from '../catalog/parks';
import { PACKING_CATEGORIES, type PackingCategory } from '../domain/packingItem';
import {
    indexPackingItems,
    listPackingEntries,
    listRemovedSuggestions,
    type PackingEntry,
} from '../domain/packingList';
import { suggestGear } from '../domain/packingSuggestions';
import type { Trip } from '../domain/trip';
import { selectEntriesByDay } from './planItems.selectors';
import { selectTripPackingItems, selectTripReservations } from './records.selectors';
import type { RootState } from './store';

const selectSuggestions = createSelector(
    [
        (_state: RootState, trip: Trip) => getPark(trip.parkId),
        (_state: RootState, trip: Trip) => trip,
        selectEntriesByDay,
        (state: RootState, trip: Trip) => selectTripReservations(state, trip.id),
    ],
    suggestGear,
);

export const selectPackingItemsByKey = createSelector(
    [(state: RootState, trip: Trip) => selectTripPackingItems(state, trip.id)],
    indexPackingItems,
);

export const selectPackingEntries = createSelector(
    [selectSuggestions, selectPackingItemsByKey],
    listPackingEntries,
);

// Any change of an item gives the following selectors a new result. Subscribe to them with
// `shallowEqual`, so that it renders only the components whose content changed.

export const selectRemovedSuggestions = createSelector(
    [selectSuggestions, selectPackingItemsByKey],
    listRemovedSuggestions,
);

/** Returns the categories that have entries. */
export function selectPackingCategories(state: RootState, trip: Trip): PackingCategory[] {
    return PACKING_CATEGORIES.filter(
        (category) => selectPackingKeys(state, trip, category).length > 0,
    );
}

export function selectPackingKeys(
    state: RootState,
    trip: Trip,
    category: PackingCategory,
): string[] {
    return selectPackingEntries(state, trip)
        .filter((entry) => entry.category === category)
        .map(({ key }) => key);
}

export function selectPackingEntry(
    state: RootState,
    trip: Trip,
    entryKey: string,
): PackingEntry | undefined {
    return selectPackingEntries(state, trip).find(({ key }) => key === entryKey);
}
