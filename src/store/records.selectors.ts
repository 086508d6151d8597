import { createSelector } from '@reduxjs/toolkit';
import { groupByKey } from '../domain/collections';
import { compareIsoStrings } from '../domain/dates';
import type { Trip } from '../domain/trip';
import type { RecordMap } from '../reducer/recordMap';
import type { RootState } from './store';

/** Earliest first. */
export const selectTrips = createSelector([(state: RootState) => state.trips], (trips) =>
    Object.values(trips).sort(
        (first, second) =>
            compareIsoStrings(first.startDate, second.startDate) ||
            compareIsoStrings(first.endDate, second.endDate),
    ),
);

const selectVisits = createSelector([(state: RootState) => state.visits], (visits) =>
    Object.values(visits),
);

export const selectVisitCount = (state: RootState): number => selectVisits(state).length;

export const selectTripReservations = createTripChildSelector((state) => state.reservations);
export const selectTripPlanItems = createTripChildSelector((state) => state.planItems);
export const selectTripPackingItems = createTripChildSelector((state) => state.packingItems);
export const selectTripCalendarLinks = createTripChildSelector((state) => state.calendarLinks);

export function selectIsTripOnCalendar(state: RootState, tripId: string): boolean {
    return Boolean(state.calendarLinks[tripId]?.eventId);
}

/** Is `false` until the app has shown the system prompt or the system has denied permission. */
export function selectAreRemindersOff({ environment, settings }: RootState): boolean {
    const status = environment.reminderPermission;
    return status === 'denied' || (status === 'requestable' && settings.hasRequestedNotifications);
}

/** Throws when `tripId` is unknown. */
export function requireTrip(state: RootState, tripId: string): Trip {
    const trip = state.trips[tripId];
    if (!trip) {
        throw new Error(`Unknown tripId "${tripId}"`);
    }
    return trip;
}

function createTripChildSelector<Entity extends { tripId: string }>(
    selectRecords: (state: RootState) => RecordMap<Entity>,
): (state: RootState, tripId: string) => Entity[] {
    const emptyGroup: Entity[] = [];
    const selectGroups = createSelector([selectRecords], (records) =>
        groupByKey(Object.values(records), ({ tripId }) => tripId),
    );
    return (state, tripId) => selectGroups(state).get(tripId) ?? emptyGroup;
}
