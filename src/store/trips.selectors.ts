import { createSelector } from '@reduxjs/toolkit';
import type { Trip } from '../domain/trip';
import { groupRoutesByPhase, groupTripsIntoRoutes, type TripRoute } from '../domain/tripRoute';
import { isTripVisited } from '../domain/tripVisit';
import { selectToday } from './locale.selectors';
import { selectTrips } from './records.selectors';
import type { RootState } from './store';

const selectRoutes = createSelector([selectTrips], groupTripsIntoRoutes);

export const selectRouteSections = createSelector([selectRoutes, selectToday], groupRoutesByPhase);

export function selectTripRoute(state: RootState, tripId: string): TripRoute | undefined {
    return selectRoutes(state).find(({ trips }) => trips.some(({ id }) => id === tripId));
}

export function selectIsTripVisited(state: RootState, trip: Trip): boolean {
    return isTripVisited(trip, state.visits[trip.parkId]);
}
