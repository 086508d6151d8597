import * as v from 'valibot';
import type { Instant } from '../domain/dates';
import type { Trip } from '../domain/trip';
import { isTripVisited } from '../domain/tripVisit';
import { visitSchema, type Visit } from '../domain/visit';
import { isFutureDate } from '../domain/visitDateOptions';
import {
    addVisitDate,
    combineVisitDates,
    listVisitDates,
    removeVisitDate,
    replaceVisitDate,
    type VisitDate,
} from '../domain/visitDates';
import { commitChanges } from './commit.thunks';
import { selectToday } from './locale.selectors';
import type { AppThunk, RootState } from './store';

export interface VisitEntry {
    parkId: string;
    date: VisitDate;
    tripId?: string;
}

/** Records a visit today. Does nothing when the park is already visited. */
export function recordVisitToday(parkId: string): AppThunk {
    return commitChanges((state, now) => {
        const entry = { parkId, date: selectToday(state) };
        return parkId in state.visits ? {} : { visits: [applyEntry(state, entry, now)] };
    });
}

/** Records a first or return visit on the start date of `trip`, at most once. */
export function recordTripVisit(trip: Trip): AppThunk {
    return commitChanges((state, now) => {
        const entry = { parkId: trip.parkId, date: trip.startDate, tripId: trip.id };
        const isRecorded = isTripVisited(trip, state.visits[trip.parkId]);
        return isRecorded ? {} : { visits: [applyEntry(state, entry, now)] };
    });
}

/** Takes at most one entry for each park. An entry for a visited park is a return visit. */
export function recordVisits(entries: VisitEntry[]): AppThunk {
    return commitChanges((state, now) => ({
        visits: entries.map((entry) => applyEntry(state, entry, now)),
    }));
}

export function updateVisitDate(
    parkId: string,
    previousDate: VisitDate,
    nextDate: VisitDate,
): AppThunk {
    return commitChanges((state, now) => {
        assertNotFuture(state, nextDate);
        const visit = requireVisit(state, parkId);
        return { visits: [editVisit(visit, replaceVisitDate(visit, previousDate, nextDate), now)] };
    });
}

/** The park stays visited, also when `date` was its only date. */
export function deleteVisitDate(parkId: string, date: VisitDate): AppThunk {
    return commitChanges((state, now) => {
        const visit = requireVisit(state, parkId);
        return { visits: [editVisit(visit, removeVisitDate(visit, date), now)] };
    });
}

export function deleteVisit(parkId: string): AppThunk {
    return commitChanges(() => ({ deletedVisitParkIds: [parkId] }));
}

/** Reverses `deleteVisit`. Since then, the trip can have been deleted or the park marked again. */
export function restoreVisit(visit: Visit): AppThunk {
    return commitChanges((state, now) => {
        const tripId = visit.tripId !== null && visit.tripId in state.trips ? visit.tripId : null;
        const newerVisit = state.visits[visit.parkId];
        if (!newerVisit) {
            return { visits: [{ ...visit, tripId }] };
        }
        const dates = combineVisitDates([visit, newerVisit].flatMap(listVisitDates));
        return {
            visits: [editVisit(visit, { ...dates, tripId: tripId ?? newerVisit.tripId }, now)],
        };
    });
}

function applyEntry(state: RootState, entry: VisitEntry, now: Instant): Visit {
    const { parkId, date, tripId = null } = entry;
    assertNotFuture(state, date);
    const visit = state.visits[parkId];
    if (!visit) {
        const timestamps = { createdAt: now, updatedAt: now };
        return v.parse(visitSchema, { parkId, visitedOn: date, tripId, ...timestamps });
    }
    if (date === null) {
        return visit;
    }
    return editVisit(visit, { ...addVisitDate(visit, date), tripId: visit.tripId ?? tripId }, now);
}

function editVisit(visit: Visit, fields: Partial<Visit>, now: Instant): Visit {
    return v.parse(visitSchema, { ...visit, ...fields, updatedAt: now });
}

function requireVisit(state: RootState, parkId: string): Visit {
    const visit = state.visits[parkId];
    if (!visit) {
        throw new Error(`No visit for parkId "${parkId}"`);
    }
    return visit;
}

function assertNotFuture(state: RootState, date: VisitDate): void {
    const today = selectToday(state);
    if (date !== null && isFutureDate(date, today)) {
        throw new RangeError(`Visit date "${date}" is after today "${today}"`);
    }
}
