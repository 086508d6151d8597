import { createSelector } from '@reduxjs/toolkit';
import { getPark, PARKS } from '../catalog/parks';
import { sortParksByDistance } from '../domain/geography';
import { planReminders } from '../domain/reminders';
import type { Trip } from '../domain/trip';
import { groupRoutesByPhase, groupTripsIntoRoutes, type TripRoute } from '../domain/tripRoute';
import { isTripVisited } from '../domain/tripVisit';
import { selectNowMs, selectTimeZone, selectToday } from './locale.selectors';
import {
    selectTripCalendarLinks,
    selectTripPackingItems,
    selectTripPlanItems,
    selectTripReservations,
    selectTrips,
} from './records.selectors';
import type { RootState } from './store';

/** The trips that have not ended, earliest first. */
export const selectPlannedTrips = createSelector([selectTrips, selectToday], (trips, today) =>
    trips.filter(({ endDate }) => endDate >= today),
);

const selectRoutes = createSelector([selectTrips], groupTripsIntoRoutes);

export const selectRouteSections = createSelector([selectRoutes, selectToday], groupRoutesByPhase);

/** Returns the trip that follows `trip` on its route. */
export function selectNextStop(state: RootState, trip: Trip): Trip | undefined {
    const trips = selectTripRoute(state, trip)?.trips ?? [];
    return trips[trips.findIndex(({ id }) => id === trip.id) + 1];
}

/** Returns the parks that are not on the route of the trip yet, nearest first. */
export const selectNextParks = createSelector(
    [selectTripRoute, (_state: RootState, trip: Trip) => trip.parkId],
    (route, parkId) =>
        sortParksByDistance(getPark(parkId), PARKS).filter(
            ({ park }) => !route?.trips.some((trip) => trip.parkId === park.id),
        ),
);

export function selectIsTripVisited(state: RootState, trip: Trip): boolean {
    return isTripVisited(trip, state.visits[trip.parkId]);
}

type ContentKind = 'reservations' | 'reminders' | 'calendarEvents' | 'planItems' | 'packingItems';

/** Counts everything that is deleted together with the trip `tripId`. */
export function selectTripContentCounts(
    state: RootState,
    tripId: string,
): Record<ContentKind, number> {
    const reservations = selectTripReservations(state, tripId);
    return {
        reservations: reservations.length,
        reminders: planReminders(reservations, selectNowMs(state), selectTimeZone(state)).length,
        calendarEvents: selectTripCalendarLinks(state, tripId).filter((link) => link.eventId)
            .length,
        planItems: selectTripPlanItems(state, tripId).length,
        packingItems: selectTripPackingItems(state, tripId).filter((item) => !item.isRemoved)
            .length,
    };
}

function selectTripRoute(state: RootState, trip: Trip): TripRoute | undefined {
    return selectRoutes(state).find(({ trips }) => trips.some(({ id }) => id === trip.id));
}
