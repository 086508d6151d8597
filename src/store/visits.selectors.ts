import { createSelector } from '@reduxjs/toolkit';
import { PARKS } from '../catalog/parks';
import { listEarnedParkIds } from '../domain/badges';
import { computeProgress, type VisitsByParkId } from '../domain/progress';
import { selectToday } from './locale.selectors';
import { selectTrips } from './records.selectors';
import type { RootState } from './store';

export const selectVisitsByParkId = (state: RootState): VisitsByParkId => state.visits;

export const selectProgress = createSelector([selectVisitsByParkId], (visits) =>
    computeProgress(PARKS, visits),
);

/** Earliest first. */
export const selectEarnedParkIds = createSelector([selectVisitsByParkId], listEarnedParkIds);

export const selectNextTrip = createSelector([selectTrips, selectToday], (trips, today) =>
    trips.find(({ startDate }) => startDate >= today),
);
