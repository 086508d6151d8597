import type { Action } from '@reduxjs/toolkit';
import type { Visit } from '../domain/visit';
import { applyChanges } from './actions';
import { findTripRecords, updateRecordMap, type RecordMap } from './recordMap';

export function reduceVisits(state: RecordMap<Visit> = {}, action: Action): RecordMap<Visit> {
    if (!applyChanges.match(action)) {
        return state;
    }
    const { visits = [], deletedVisitParkIds, deletedTripIds } = action.payload;
    // Mirrors ON DELETE SET NULL.
    const unlinkedVisits = findTripRecords(state, deletedTripIds).map((visit) => ({
        ...visit,
        tripId: null,
    }));
    return updateRecordMap(state, 'parkId', [...visits, ...unlinkedVisits], deletedVisitParkIds);
}
