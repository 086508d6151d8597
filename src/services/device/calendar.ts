import {
    createEventAsync,
    deleteEventAsync,
    getCalendarPermissionsAsync,
    getEventAsync,
    getEventsAsync,
    requestCalendarPermissionsAsync,
    updateEventAsync,
    type Event as NativeEvent,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEvent } from '../../domain/calendarEvents';
import { addDays, MS_PER_DAY } from '../../domain/dates';
import { createZonedTime, toEpochMs } from '../../domain/zonedTime';
import type { DeviceCalendar } from '../calendar.service';
import { listWritableCalendars, selectCalendarId } from './calendarSelection';
import { getDeviceTimeZone } from './environment';
import { hasErrorCode } from './errorCode';
import { toPermissionStatus } from './permission';

/** Android finds only events that lie entirely within the searched range. */
const SEARCH_MARGIN_MS = 2 * MS_PER_DAY;
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

interface NativeTimes {
    allDay: boolean;
    startDate: Date;
    endDate: Date;
    timeZone?: string;
    endTimeZone?: string;
}

export const deviceCalendar: DeviceCalendar = {
    getPermissionStatus: async () => toPermissionStatus(await getCalendarPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestCalendarPermissionsAsync()),
    async findEventId(event) {
        const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
        if (calendarIds.length === 0) {
            return null;
        }
        const { startDate, endDate } = toNativeTimes(event);
        const nativeEvents = await getEventsAsync(
            calendarIds,
            new Date(startDate.getTime() - SEARCH_MARGIN_MS),
            new Date(endDate.getTime() + SEARCH_MARGIN_MS),
        );
        return nativeEvents.find((other) => hasRecordId(other, event.recordId))?.id ?? null;
    },
    async createEvent(event) {
        return createEventAsync(await selectCalendarId(), {
            ...toNativeFields(event),
            notes: `Parkward ${event.recordId}`,
        });
    },
    async updateEvent(eventId, event) {
        const nativeEvent = await readOwnEvent(eventId, event.recordId);
        if (!nativeEvent) {
            return false;
        }
        // An update clears omitted fields, so the ones that the user can have set are sent again.
        const { notes, alarms = [], availability } = nativeEvent;
        await updateEventAsync(eventId, { ...toNativeFields(event), notes, alarms, availability });
        return true;
    },
    async deleteEvent(eventId, recordId) {
        if (!(await readOwnEvent(eventId, recordId))) {
            return false;
        }
        await deleteEventAsync(eventId);
        return true;
    },
};

/** Resolves to `null` when the event is missing or does not carry `recordId`. */
async function readOwnEvent(eventId: string, recordId: string): Promise<NativeEvent | null> {
    try {
        const nativeEvent = await getEventAsync(eventId);
        return hasRecordId(nativeEvent, recordId) ? nativeEvent : null;
    } catch (error) {
        if (hasErrorCode(error, EVENT_NOT_FOUND_CODES)) {
            return null;
        }
        throw error;
    }
}

/** Both platforms return `null` for empty notes, although the library's type excludes it. */
function hasRecordId({ notes }: { notes: string | null }, recordId: string): boolean {
    return notes?.includes(recordId) ?? false;
}

function toNativeFields(event: CalendarEvent): Partial<NativeEvent> {
    return { title: event.title, location: event.location, ...toNativeTimes(event) };
}

function toNativeTimes(event: CalendarEvent): NativeTimes {
    if (event.kind === 'timed') {
        return {
            allDay: false,
            startDate: new Date(event.startMs),
            endDate: new Date(event.endMs),
            timeZone: event.timeZone,
            endTimeZone: event.timeZone,
        };
    }
    if (Platform.OS === 'android') {
        // Android expects UTC midnight and an exclusive end.
        return {
            allDay: true,
            startDate: new Date(event.startDate),
            endDate: new Date(addDays(event.endDate, 1)),
            timeZone: 'UTC',
            endTimeZone: 'UTC',
        };
    }
    // iOS expects the device's local time, an end at 23:59:59 on the last day, and no zone.
    const timeZone = getDeviceTimeZone();
    const lastMinuteMs = toEpochMs(createZonedTime(event.endDate, '23:59', timeZone));
    return {
        allDay: true,
        startDate: new Date(toEpochMs(createZonedTime(event.startDate, '00:00', timeZone))),
        endDate: new Date(lastMinuteMs + 59_000),
    };
}
