import type { Calendar, Event } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

type StoredEvent = Omit<Partial<Event>, 'notes'> & { notes?: string | null };

const isIos = Platform.OS === 'ios';
const ANDROID_REQUIRED_FIELDS = ['name', 'title', 'color', 'ownerAccount', 'accessLevel', 'source'];
/** The values that an update writes for omitted fields. */
const UPDATE_DEFAULTS: StoredEvent = isIos
    ? { title: '', notes: '', location: '', allDay: false, alarms: [], availability: undefined }
    : { timeZone: 'device zone', endTimeZone: 'device zone', alarms: [] };

export function buildCalendar(id: string, fields: Partial<Calendar> = {}): Partial<Calendar> {
    const androidFields = isIos ? {} : { isVisible: true, isSynced: true, isPrimary: false };
    return { id, allowsModifications: true, ...androidFields, ...fields };
}

function createState() {
    return {
        permission: { granted: true, canAskAgain: true, status: 'granted' },
        calendars: [buildCalendar('personal')],
        defaultCalendarId: 'personal',
        events: new Map<string, StoredEvent>(),
        lastEventId: 0,
    };
}

/** The operating system's side of expo-calendar/legacy. */
export const calendarState = createState();

export function resetCalendarState() {
    Object.assign(calendarState, createState());
}

function createCodedError(code: string) {
    return Object.assign(new Error(code), { code });
}

function assertPermission() {
    if (!calendarState.permission.granted) {
        throw createCodedError('E_MISSING_PERMISSIONS');
    }
}

function requireEvent(id: string) {
    assertPermission();
    const event = calendarState.events.get(id);
    if (!event) {
        throw createCodedError(isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
    }
    return event;
}

export const expoCalendarMock = {
    ...jest.requireActual('expo-calendar/legacy'),
    getCalendarPermissionsAsync: async () => calendarState.permission,
    async requestCalendarPermissionsAsync() {
        if (calendarState.permission.canAskAgain) {
            calendarState.permission = createState().permission;
        }
        return calendarState.permission;
    },
    async getCalendarsAsync(entityType?: string) {
        assertPermission();
        if (isIos && entityType !== 'event') {
            throw new Error('REMINDERS permission is required');
        }
        return calendarState.calendars;
    },
    async getDefaultCalendarAsync() {
        const calendar = calendarState.calendars.find(
            ({ id }) => id === calendarState.defaultCalendarId,
        );
        if (!isIos || !calendar) {
            throw createCodedError(isIos ? 'ERR_DEFAULT_CALENDAR_NOT_FOUND' : 'ERR_UNAVAILABLE');
        }
        return calendar;
    },
    getSourcesAsync: async () => [
        { id: 'birthdays', type: 'birthdays' },
        { id: 'device', type: 'local' },
    ],
    async createCalendarAsync(details: Partial<Calendar>) {
        const isValid = isIos
            ? details.entityType === 'event' && details.sourceId === 'device'
            : ANDROID_REQUIRED_FIELDS.every((field) => field in details);
        if (!isValid) {
            throw createCodedError('E_CALENDAR_NOT_SAVED');
        }
        const id = `created${calendarState.calendars.length}`;
        calendarState.calendars.push({ ...details, id, allowsModifications: true });
        return id;
    },
    async getEventsAsync(calendarIds: string[], rangeStart: Date, rangeEnd: Date) {
        assertPermission();
        if (calendarIds.length === 0) {
            throw new Error('calendarIds must not be empty');
        }
        return [...calendarState.events.values()].filter(({ calendarId, startDate, endDate }) => {
            const isInRange = isIos
                ? endDate! > rangeStart && startDate! < rangeEnd
                : startDate! >= rangeStart && endDate! <= rangeEnd;
            return isInRange && calendarIds.includes(calendarId!);
        });
    },
    getEventAsync: async (id: string) => requireEvent(id),
    async createEventAsync(calendarId: string, details: StoredEvent) {
        assertPermission();
        calendarState.lastEventId += 1;
        const id = String(calendarState.lastEventId);
        calendarState.events.set(id, { notes: null, ...details, id, calendarId });
        return id;
    },
    async updateEventAsync(id: string, details: StoredEvent) {
        if (isIos || calendarState.events.has(id)) {
            calendarState.events.set(id, { ...requireEvent(id), ...UPDATE_DEFAULTS, ...details });
        }
        return id;
    },
    async deleteEventAsync(id: string) {
        assertPermission();
        if (!calendarState.events.delete(id) && !isIos) {
            throw createCodedError('E_EVENT_NOT_DELETED');
        }
    },
};
