import { createSelector } from '@reduxjs/toolkit';
import { getPark } from '../catalog/parks';
import { listEntriesByDay, type DayEntry } from '../domain/dayEntries';
import { listUnscheduledItems } from '../domain/planDays';
import type { PlanItem } from '../domain/planItem';
import type { Trip } from '../domain/trip';
import { selectTripPlanItems, selectTripReservations } from './records.selectors';
import type { RootState } from './store';
import { selectPlannedTrips } from './trips.selectors';

const NO_ENTRIES: DayEntry[] = [];

const selectTrip = (_state: RootState, trip: Trip): Trip => trip;

const selectItems = (state: RootState, trip: Trip): PlanItem[] =>
    selectTripPlanItems(state, trip.id);

export const selectEntriesByDay = createSelector(
    [
        selectTrip,
        selectItems,
        (state: RootState, trip: Trip) => selectTripReservations(state, trip.id),
        (_state: RootState, trip: Trip) => getPark(trip.parkId).timeZone,
    ],
    listEntriesByDay,
);

/** Returns no entries for a `dayIndex` outside the trip. */
export function selectDayEntries(state: RootState, trip: Trip, dayIndex: number): DayEntry[] {
    return selectEntriesByDay(state, trip)[dayIndex] ?? NO_ENTRIES;
}

export const selectUnscheduledItems = createSelector(
    [selectTrip, selectItems],
    listUnscheduledItems,
);

/** Returns the trips to `parkId` that are in progress or upcoming, earliest first. */
export const selectActiveParkTrips = createSelector(
    [selectPlannedTrips, (_state: RootState, parkId: string) => parkId],
    (trips, parkId) => trips.filter((trip) => trip.parkId === parkId),
);
