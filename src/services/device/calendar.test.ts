import {
    buildCalendar,
    calendarState,
    expoCalendarMock,
    resetCalendarState,
} from '../../../test/mocks/expoCalendar.mock';
import { describeOnPlatform } from '../../../test/support/platform';
import type { CalendarEvent } from '../../domain/calendarEvents';
import { deviceCalendar } from './calendar';

jest.mock(
    'expo-calendar/legacy',
    () => jest.requireActual('../../../test/mocks/expoCalendar.mock').expoCalendarMock,
);
jest.mock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

/** Daylight-saving time starts on 14 March 2027. */
const TRIP_EVENT: CalendarEvent = {
    kind: 'all_day',
    recordId: '0b9f6d0e-5c1a-4f43-9d5e-000000000001',
    title: 'Spring in Yosemite',
    location: 'Yosemite National Park',
    startDate: '2027-03-13',
    endDate: '2027-03-15',
};
const RESERVATION_EVENT: CalendarEvent = {
    kind: 'timed',
    recordId: '0b9f6d0e-5c1a-4f43-9d5e-000000000002',
    title: 'Cadillac sunrise',
    location: 'Acadia National Park',
    startMs: Date.parse('2027-07-15T08:00:00Z'),
    endMs: Date.parse('2027-07-15T09:00:00Z'),
    timeZone: 'America/New_York',
};

async function createAndReadEvent(event: CalendarEvent) {
    return calendarState.events.get(await deviceCalendar.createEvent(event))!;
}

function createUnrelatedEvent(): Promise<string> {
    return expoCalendarMock.createEventAsync('personal', {
        title: 'Dentist',
        startDate: new Date('2027-03-14T17:00:00Z'),
        endDate: new Date('2027-03-14T18:00:00Z'),
    });
}

beforeEach(resetCalendarState);

describe('permission', () => {
    test('is requestable before the first prompt', async () => {
        calendarState.permission = { granted: false, canAskAgain: true, status: 'undetermined' };

        expect(await deviceCalendar.getPermissionStatus()).toBe('requestable');
    });

    test('is granted after the user allows it', async () => {
        calendarState.permission = { granted: false, canAskAgain: true, status: 'undetermined' };

        expect(await deviceCalendar.requestPermission()).toBe('granted');
    });

    test('stays denied after a final denial', async () => {
        calendarState.permission = { granted: false, canAskAgain: false, status: 'denied' };

        expect(await deviceCalendar.requestPermission()).toBe('denied');
    });
});

describe('createEvent', () => {
    test('sends the instants and the zone of a timed event', async () => {
        expect(await createAndReadEvent(RESERVATION_EVENT)).toMatchObject({
            title: 'Cadillac sunrise',
            location: 'Acadia National Park',
            allDay: false,
            startDate: new Date('2027-07-15T08:00:00Z'),
            endDate: new Date('2027-07-15T09:00:00Z'),
            timeZone: 'America/New_York',
            endTimeZone: 'America/New_York',
        });
    });

    test('creates one local calendar when no calendar is writable', async () => {
        calendarState.calendars = [buildCalendar('holidays', { allowsModifications: false })];

        await deviceCalendar.createEvent(TRIP_EVENT);
        await deviceCalendar.createEvent(RESERVATION_EVENT);

        expect([...calendarState.events.values()]).toMatchObject([
            { calendarId: 'created1' },
            { calendarId: 'created1' },
        ]);
    });
});

describe('findEventId', () => {
    test.each([TRIP_EVENT, RESERVATION_EVENT])('finds an event of kind $kind', async (event) => {
        await createUnrelatedEvent();
        const eventId = await deviceCalendar.createEvent(event);

        expect(await deviceCalendar.findEventId(event)).toBe(eventId);
    });

    test('ignores an event of another record with the same title and dates', async () => {
        await deviceCalendar.createEvent({ ...TRIP_EVENT, recordId: RESERVATION_EVENT.recordId });

        expect(await deviceCalendar.findEventId(TRIP_EVENT)).toBeNull();
    });

    test('resolves to null on a device without calendars', async () => {
        calendarState.calendars = [];

        expect(await deviceCalendar.findEventId(TRIP_EVENT)).toBeNull();
    });
});

describe('updateEvent', () => {
    test.each([TRIP_EVENT, RESERVATION_EVENT])(
        'changes only the edited field of an event of kind $kind',
        async (event) => {
            const original = await createAndReadEvent(event);

            await deviceCalendar.updateEvent(original.id!, { ...event, title: 'Edited' });

            expect(calendarState.events.get(original.id!)).toMatchObject({
                ...original,
                title: 'Edited',
            });
        },
    );

    test('keeps the notes, alarms and availability that the user set', async () => {
        const original = await createAndReadEvent(TRIP_EVENT);
        const userFields = {
            notes: `Bring the tent\n${original.notes}`,
            alarms: [{ relativeOffset: -30 }],
            availability: 'free',
        };
        Object.assign(original, userFields);

        await deviceCalendar.updateEvent(original.id!, { ...TRIP_EVENT, title: 'Edited' });

        expect(calendarState.events.get(original.id!)).toMatchObject({
            ...userFields,
            title: 'Edited',
        });
    });

    test('resolves to false when the user deleted the event', async () => {
        expect(await deviceCalendar.updateEvent('404', TRIP_EVENT)).toBe(false);
    });

    test('does not change an unrelated event that has the stored id', async () => {
        const eventId = await createUnrelatedEvent();

        await deviceCalendar.updateEvent(eventId, TRIP_EVENT);

        expect(calendarState.events.get(eventId)?.title).toBe('Dentist');
    });
});

describe('deleteEvent', () => {
    test('deletes the event that carries the record id', async () => {
        const eventId = await deviceCalendar.createEvent(TRIP_EVENT);

        expect(await deviceCalendar.deleteEvent(eventId, TRIP_EVENT.recordId)).toBe(true);
        expect(calendarState.events.size).toBe(0);
    });

    test('resolves to false when the user already deleted the event', async () => {
        expect(await deviceCalendar.deleteEvent('404', TRIP_EVENT.recordId)).toBe(false);
    });

    test('does not delete an unrelated event that has the stored id', async () => {
        const eventId = await createUnrelatedEvent();

        await deviceCalendar.deleteEvent(eventId, TRIP_EVENT.recordId);

        expect(calendarState.events.has(eventId)).toBe(true);
    });

    test('does not report revoked access as a missing event', async () => {
        const eventId = await deviceCalendar.createEvent(TRIP_EVENT);
        calendarState.permission.granted = false;

        await expect(deviceCalendar.deleteEvent(eventId, TRIP_EVENT.recordId)).rejects.toThrow(
            'E_MISSING_PERMISSIONS',
        );
    });
});

describeOnPlatform('ios', () => {
    test('sends an all-day event in local time, with its last day included and no zone', async () => {
        const { allDay, startDate, endDate, timeZone } = await createAndReadEvent(TRIP_EVENT);

        expect({ allDay, startDate, endDate, timeZone }).toEqual({
            allDay: true,
            startDate: new Date('2027-03-13T00:00:00-08:00'),
            endDate: new Date('2027-03-15T23:59:59-07:00'),
            timeZone: undefined,
        });
    });

    test('uses the default calendar', async () => {
        calendarState.calendars.unshift(buildCalendar('work'));

        expect((await createAndReadEvent(TRIP_EVENT)).calendarId).toBe('personal');
    });

    test('uses a writable calendar when there is no default', async () => {
        calendarState.calendars = [
            buildCalendar('holidays', { allowsModifications: false }),
            buildCalendar('work'),
        ];

        expect((await createAndReadEvent(TRIP_EVENT)).calendarId).toBe('work');
    });
});

describeOnPlatform('android', () => {
    test('sends an all-day event from UTC midnight to an exclusive end', async () => {
        expect(await createAndReadEvent(TRIP_EVENT)).toMatchObject({
            allDay: true,
            startDate: new Date('2027-03-13T00:00:00Z'),
            endDate: new Date('2027-03-16T00:00:00Z'),
            timeZone: 'UTC',
            endTimeZone: 'UTC',
        });
    });

    test('prefers the primary calendar that is writable, visible and synced', async () => {
        calendarState.calendars = [
            buildCalendar('readOnly', { isPrimary: true, allowsModifications: false }),
            buildCalendar('hidden', { isPrimary: true, isVisible: false }),
            buildCalendar('unsynced', { isPrimary: true, isSynced: false }),
            buildCalendar('family'),
            buildCalendar('primary', { isPrimary: true }),
        ];

        expect((await createAndReadEvent(TRIP_EVENT)).calendarId).toBe('primary');
    });

    test('creates its calendar as a visible local one', async () => {
        calendarState.calendars = [];

        await deviceCalendar.createEvent(TRIP_EVENT);

        expect(calendarState.calendars).toMatchObject([
            { source: { isLocalAccount: true }, isVisible: true, isSynced: true },
        ]);
    });

    test('reuses its own calendar after the user hid it', async () => {
        calendarState.calendars = [buildCalendar('own', { name: 'Parkward', isVisible: false })];

        expect((await createAndReadEvent(TRIP_EVENT)).calendarId).toBe('own');
    });
});
