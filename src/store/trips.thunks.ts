import * as v from 'valibot';
import { getPark } from '../catalog/parks';
import { compareIsoStrings } from '../domain/dates';
import type { OutingReference } from '../domain/outings';
import { realignPlanItems } from '../domain/planDays';
import { createPlanItem } from '../domain/planItemDraft';
import { reservationSchema } from '../domain/reservation';
import { tripSchema, type Party, type TripForm } from '../domain/trip';
import { resolveTripTitle } from '../domain/tripTitle';
import { selectMovedBookings } from './bookingWindows.selectors';
import { commitChanges } from './commit.thunks';
import { requireTrip, selectTripPlanItems } from './records.selectors';
import type { AppThunk, RootState } from './store';

/** `outing` is planned for the first day. */
export function createTrip(tripId: string, form: TripForm, outing?: OutingReference): AppThunk {
    return (dispatch, _getState, { services }) =>
        dispatch(
            commitChanges((state, now) => {
                const trip = v.parse(tripSchema, {
                    ...normalizeForm(form),
                    id: tripId,
                    party: findLatestParty(state),
                    createdAt: now,
                    updatedAt: now,
                });
                if (!outing) {
                    return { trips: [trip] };
                }
                const draft = {
                    ...outing,
                    id: services.createUuid(),
                    tripId,
                    dayIndex: 0,
                    startTime: null,
                };
                return { trips: [trip], planItems: [createPlanItem(draft, now)] };
            }),
        );
}

/** Moves the trip's computed booking windows and plan items in the same transaction. */
export function updateTrip(tripId: string, form: TripForm): AppThunk {
    return commitChanges((state, now) => {
        const storedTrip = requireTrip(state, tripId);
        const trip = v.parse(tripSchema, { ...storedTrip, ...normalizeForm(form), updatedAt: now });
        const reservations = selectMovedBookings(state, trip).map((reservation) =>
            v.parse(reservationSchema, { ...reservation, updatedAt: now }),
        );
        const planItems = realignPlanItems(selectTripPlanItems(state, tripId), storedTrip, trip);
        return {
            trips: [trip],
            reservations,
            planItems: planItems.map((item) => ({ ...item, updatedAt: now })),
        };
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

/** Returns the party of the most recently created trip that has one. */
function findLatestParty(state: RootState): Party | null {
    const [latestTrip] = Object.values(state.trips)
        .filter(({ party }) => party !== null)
        .sort((first, second) => compareIsoStrings(second.createdAt, first.createdAt));
    return latestTrip?.party ?? null;
}
