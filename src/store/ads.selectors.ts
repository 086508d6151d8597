import { createSelector } from '@reduxjs/toolkit';
import { getTripPhase } from '../domain/trip';
import { selectToday } from './locale.selectors';
import { selectTrips } from './records.selectors';

/** The parks of the trips that have not started, earliest first. */
export const selectUpcomingParkIds = createSelector([selectTrips, selectToday], (trips, today) => {
    const upcomingTrips = trips.filter((trip) => getTripPhase(trip, today) === 'upcoming');
    return [...new Set(upcomingTrips.map(({ parkId }) => parkId))];
});
