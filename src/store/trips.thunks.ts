import * as v from 'valibot';
import { getPark } from '../catalog/parks';
import { compareIsoStrings } from '../domain/dates';
import { reservationSchema } from '../domain/reservation';
import { tripSchema, type Party, type TripForm } from '../domain/trip';
import { resolveTripTitle } from '../domain/tripTitle';
import { selectMovedBookings } from './bookingWindows.selectors';
import { commitChanges } from './commit.thunks';
import { requireTrip } from './records.selectors';
import type { AppThunk, RootState } from './store';

export function createTrip(tripId: string, form: TripForm): AppThunk {
    return commitChanges((state, now) => {
        const trip = v.parse(tripSchema, {
            ...normalizeForm(form),
            id: tripId,
            party: findLatestParty(state),
            createdAt: now,
            updatedAt: now,
        });
        return { trips: [trip] };
    });
}

/** Moves the trip's computed booking windows in the same transaction. */
export function updateTrip(tripId: string, form: TripForm): AppThunk {
    return commitChanges((state, now) => {
        const trip = v.parse(tripSchema, {
            ...requireTrip(state, tripId),
            ...normalizeForm(form),
            updatedAt: now,
        });
        const reservations = selectMovedBookings(state, trip).map((reservation) =>
            v.parse(reservationSchema, { ...reservation, updatedAt: now }),
        );
        return { trips: [trip], reservations };
    });
}

export function deleteTrip(tripId: string): AppThunk {
    return commitChanges(() => ({ deletedTripIds: [tripId] }));
}

export function dismissVisitPrompt(tripId: string): AppThunk {
    return commitChanges((state, now) => ({
        trips: [{ ...requireTrip(state, tripId), isVisitPromptDismissed: true, updatedAt: now }],
    }));
}

function normalizeForm(form: TripForm): TripForm {
    const title = resolveTripTitle(form.title, getPark(form.parkId));
    return { ...form, title, notes: form.notes.trim() };
}

/** Returns the party of the most recently updated trip that has one. */
function findLatestParty(state: RootState): Party | null {
    const [latestTrip] = Object.values(state.trips)
        .filter(({ party }) => party !== null)
        .sort((first, second) => compareIsoStrings(second.updatedAt, first.updatedAt));
    return latestTrip?.party ?? null;
}
