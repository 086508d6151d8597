import { buildReservation, buildTrip } from '../../test/support/builders';
import { flushPromises } from '../../test/support/startStore';
import {
    commitAndSync,
    listEventTitles,
    startTripScenario,
    tour,
    trip,
} from '../../test/support/tripScenario';
import { planTripEvent } from '../domain/calendarEvents';
import { addTripToCalendar } from './calendar.thunks';
import { resumeApp } from './lifecycle.thunks';

const ALL_TITLES = ['Cabin', 'Summer in Yosemite', 'Tram tour'];

async function startWithTripOnCalendar() {
    const scenario = await startTripScenario();
    await scenario.store.dispatch(addTripToCalendar(trip.id));
    return scenario;
}

describe('addTripToCalendar', () => {
    test('creates an event for the trip and for each timed reservation', async () => {
        const { phone } = await startWithTripOnCalendar();

        expect(listEventTitles(phone)).toEqual(ALL_TITLES);
    });

    test('creates no duplicates on a double tap', async () => {
        const { phone, store } = await startTripScenario();

        await Promise.all([
            store.dispatch(addTripToCalendar(trip.id)),
            store.dispatch(addTripToCalendar(trip.id)),
        ]);

        expect(listEventTitles(phone)).toEqual(ALL_TITLES);
    });

    test('restores an event that the user deleted in the calendar app', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        phone.calendar.events.delete('1');

        await store.dispatch(addTripToCalendar(trip.id));

        expect(listEventTitles(phone)).toEqual(ALL_TITLES);
    });

    test('reuses the event that an earlier installation created', async () => {
        const { phone, store } = await startTripScenario();
        await phone.calendar.createEvent(planTripEvent({ ...trip, title: 'Old title' }, ''));

        await store.dispatch(addTripToCalendar(trip.id));

        expect(listEventTitles(phone)).toEqual(ALL_TITLES);
    });

    test('is not retried when access is granted after a denial', async () => {
        const { phone, store } = await startTripScenario({ calendar: 'deny' });
        expect(await store.dispatch(addTripToCalendar(trip.id))).toBe('denied');

        phone.calendar.permission.status = 'granted';
        await store.dispatch(resumeApp());

        expect(listEventTitles(phone)).toEqual([]);
    });

    test('leaves no event when the trip is deleted during the write', async () => {
        const { phone, store } = await startTripScenario();
        jest.spyOn(phone.calendar, 'findEventId').mockImplementationOnce(async () => {
            await commitAndSync(store, { deletedTripIds: [trip.id] });
            return null;
        });

        await store.dispatch(addTripToCalendar(trip.id));
        await flushPromises();

        expect(listEventTitles(phone)).toEqual([]);
    });
});

describe('sync', () => {
    test('moves the event of a moved trip', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        const dates = { startDate: '2027-09-01', endDate: '2027-09-03' };

        await commitAndSync(store, { trips: [{ ...trip, ...dates }] });

        expect(phone.calendar.listEvents()).toMatchObject([dates, {}, {}]);
    });

    test('writes only the event that changed', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        phone.calendar.writeCount = 0;

        await commitAndSync(store, { reservations: [{ ...tour, name: 'Edited' }] });

        expect(phone.calendar.writeCount).toBe(1);
    });

    test('adds the event of a new reservation', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        const reservation = buildReservation(trip, { name: 'Walk', at: tour.at });

        await commitAndSync(store, { reservations: [reservation] });

        expect(listEventTitles(phone)).toEqual([...ALL_TITLES, 'Walk']);
    });

    test('deletes the event of a reservation whose time was cleared', async () => {
        const { phone, store } = await startWithTripOnCalendar();

        await commitAndSync(store, { reservations: [{ ...tour, at: null }] });

        expect(listEventTitles(phone)).toEqual(['Cabin', 'Summer in Yosemite']);
    });

    test('keeps the event of a reservation that an import moves to another trip', async () => {
        const { phone, store } = await startTripScenario();
        const otherTrip = buildTrip({ title: 'Winter' });
        await commitAndSync(store, { trips: [otherTrip] });
        await store.dispatch(addTripToCalendar(otherTrip.id));
        await store.dispatch(addTripToCalendar(trip.id));

        await commitAndSync(store, { reservations: [{ ...tour, tripId: otherTrip.id }] });

        expect(listEventTitles(phone)).toEqual([...ALL_TITLES, 'Winter']);
    });

    test('deletes the events and links of a deleted trip', async () => {
        const { phone, store } = await startWithTripOnCalendar();

        await commitAndSync(store, { deletedTripIds: [trip.id] });

        expect(listEventTitles(phone)).toEqual([]);
        expect((await phone.readRecords()).calendarLinks).toEqual([]);
    });

    test('does not call the device while every event is up to date', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        const getPermissionStatus = jest.spyOn(phone.calendar, 'getPermissionStatus');

        await store.dispatch(resumeApp());

        expect(getPermissionStatus).not.toHaveBeenCalled();
    });
});

describe('after an OS restore gives the stored ids to unrelated events', () => {
    async function startAfterRestore() {
        const scenario = await startWithTripOnCalendar();
        const { events } = scenario.phone.calendar;
        for (const [eventId, event] of [...events]) {
            events.set(`restored${eventId}`, event);
            events.set(eventId, { ...event, recordId: '', title: 'Unrelated' });
        }
        return scenario;
    }
    const UNRELATED_TITLES = ['Unrelated', 'Unrelated', 'Unrelated'];

    test("an edit changes only the app's own event", async () => {
        const { phone, store } = await startAfterRestore();
        const edits = { title: 'Fall', startDate: '2027-10-01', endDate: '2027-10-03' };

        await commitAndSync(store, { trips: [{ ...trip, ...edits }] });

        expect(listEventTitles(phone)).toEqual(['Cabin', 'Fall', 'Tram tour', ...UNRELATED_TITLES]);
    });

    test("a deletion removes only the app's own events", async () => {
        const { phone, store } = await startAfterRestore();

        await commitAndSync(store, { deletedTripIds: [trip.id] });

        expect(listEventTitles(phone)).toEqual(UNRELATED_TITLES);
    });
});
