import { shallowEqual } from 'react-redux';
import { getPark } from '../catalog/parks';
import {
    planCalendarEvents,
    type CalendarEvent,
    type CalendarLink,
} from '../domain/calendarEvents';
import type { PermissionStatus } from '../domain/permission';
import { storeChanges } from './database.thunks';
import { selectTripReservations } from './records.selectors';
import type { AppThunk, RootState } from './store';

interface TripEvent {
    tripId: string;
    event: CalendarEvent;
}

/**
 * Requests access and, when it is granted, writes every event of the trip, including events that
 * the user deleted in the calendar app. Resolves to the permission status.
 */
export function addTripToCalendar(tripId: string): AppThunk<Promise<PermissionStatus>> {
    return async (dispatch, getState, { services, syncQueue }) => {
        const status = await services.calendar.requestPermission();
        if (status === 'granted') {
            await syncQueue.enqueue(async () => {
                for (const tripEvent of planTripEvents(getState(), tripId)) {
                    await dispatch(writeEvent(tripEvent));
                }
            });
            // Other trips can have changed while access was off.
            dispatch(syncCalendar()).catch(services.logError);
        }
        return status;
    };
}

/** Applies edits and deletions to the events of every linked trip. It never shows a prompt. */
export function syncCalendar(): AppThunk {
    return (dispatch, getState, { services: { calendar, logError }, syncQueue }) =>
        syncQueue.enqueue(async () => {
            const { obsoleteLinks, outdatedEvents } = diffCalendar(getState());
            const isUpToDate = obsoleteLinks.length === 0 && outdatedEvents.length === 0;
            if (isUpToDate || (await calendar.getPermissionStatus()) !== 'granted') {
                return;
            }
            for (const link of obsoleteLinks) {
                await dispatch(deleteEvent(link)).catch(logError);
            }
            for (const tripEvent of outdatedEvents) {
                await dispatch(writeEvent(tripEvent)).catch(logError);
            }
        });
}

/** Compares the planned events of every linked trip with the content last sent to the device. */
function diffCalendar(state: RootState): {
    obsoleteLinks: CalendarLink[];
    outdatedEvents: TripEvent[];
} {
    const links = Object.values(state.calendarLinks);
    const linkedTripIds = [...new Set(links.map(({ tripId }) => tripId))];
    const tripEvents = linkedTripIds.flatMap((tripId) => planTripEvents(state, tripId));
    const plannedRecordIds = new Set(tripEvents.map(({ event }) => event.recordId));
    return {
        obsoleteLinks: links.filter(({ recordId }) => !plannedRecordIds.has(recordId)),
        outdatedEvents: tripEvents.filter(({ tripId, event }) => {
            const link = state.calendarLinks[event.recordId];
            return (
                link?.tripId !== tripId || link.isWritePending || !shallowEqual(link.event, event)
            );
        }),
    };
}

/** Returns no events for a deleted trip. */
function planTripEvents(state: RootState, tripId: string): TripEvent[] {
    const trip = state.trips[tripId];
    if (!trip) {
        return [];
    }
    const reservations = selectTripReservations(state, tripId);
    const events = planCalendarEvents(trip, reservations, getPark(trip.parkId).fullName);
    return events.map((event) => ({ tripId, event }));
}

function writeEvent({ tripId, event }: TripEvent): AppThunk {
    return async (dispatch, getState, { services: { calendar } }) => {
        const { recordId } = event;
        const link = getState().calendarLinks[recordId];
        const storeResult = (eventId: string): Promise<unknown> =>
            dispatch(storeLink({ recordId, tripId, eventId, event, isWritePending: false }));

        if (link) {
            await dispatch(storeLink({ ...link, isWritePending: true }));
        }
        if (link?.eventId && (await calendar.updateEvent(link.eventId, event))) {
            await storeResult(link.eventId);
            return;
        }
        // The stored id is absent after an interrupted write and stale after an OS restore. The
        // device event can then have either the previous or the current dates.
        const foundId =
            (link && (await calendar.findEventId(link.event))) ??
            (await calendar.findEventId(event));
        if (foundId && (await calendar.updateEvent(foundId, event))) {
            await storeResult(foundId);
            return;
        }
        // The write-ahead link lets a later sync find the event if the process terminates here.
        await dispatch(storeLink({ recordId, tripId, eventId: null, event, isWritePending: true }));
        await storeResult(await calendar.createEvent(event));
    };
}

function deleteEvent(link: CalendarLink): AppThunk {
    return async (dispatch, _getState, { services: { calendar } }) => {
        const { recordId, eventId, event } = link;
        await dispatch(storeLink({ ...link, isWritePending: true }));
        const isDeleted = eventId !== null && (await calendar.deleteEvent(eventId, recordId));
        const foundId = isDeleted ? null : await calendar.findEventId(event);
        if (foundId) {
            await calendar.deleteEvent(foundId, recordId);
        }
        await dispatch(storeChanges(() => ({ deletedCalendarRecordIds: [recordId] })));
    };
}

function storeLink(link: CalendarLink): AppThunk<Promise<unknown>> {
    return storeChanges(() => ({ calendarLinks: [link] }));
}
