import { addTripToCalendar } from '../../src/store/calendar.thunks';
import { resumeApp } from '../../src/store/lifecycle.thunks';
import { selectAreRemindersOff } from '../../src/store/records.selectors';
import { buildTrip } from '../support/builders';
import { flushPromises, startStore } from '../support/startStore';
import {
    commitAndSync,
    listEventTitles,
    listReminderTitles,
    startTripScenario,
    tour,
    trip,
} from '../support/tripScenario';

describe('after notification permission is revoked in the background', () => {
    async function startAndRevokePermission() {
        const { phone, store } = await startTripScenario();
        phone.reminders.permission.status = 'denied';
        await store.dispatch(resumeApp());
        return { phone, store };
    }

    test('the app reports reminders as off', async () => {
        const { store } = await startAndRevokePermission();

        expect(selectAreRemindersOff(store.getState())).toBe(true);
    });

    test('a reservation still saves', async () => {
        const { phone, store } = await startAndRevokePermission();
        const editedTour = { ...tour, name: 'Edited' };

        await commitAndSync(store, { reservations: [editedTour] });

        expect((await phone.readRecords()).reservations).toContainEqual(editedTour);
    });

    test("a deleted reservation's reminder is still canceled", async () => {
        const { phone, store } = await startAndRevokePermission();

        await commitAndSync(store, { deletedReservationIds: [tour.id] });

        expect(listReminderTitles(phone)).toEqual(['Cabin']);
    });

    test('edits are scheduled when permission returns', async () => {
        const { phone, store } = await startAndRevokePermission();
        await commitAndSync(store, { reservations: [{ ...tour, name: 'Edited' }] });

        phone.reminders.permission.status = 'granted';
        await store.dispatch(resumeApp());

        expect(listReminderTitles(phone)).toEqual(['Cabin', 'Edited']);
    });
});

describe('after calendar access is revoked in the background', () => {
    async function startAndRevokePermission() {
        const { phone, store } = await startTripScenario({ calendar: 'grant' });
        await store.dispatch(addTripToCalendar(trip.id));
        phone.calendar.permission.status = 'requestable';
        phone.calendar.permission.promptCount = 0;
        await store.dispatch(resumeApp());
        return { phone, store };
    }

    test('a trip is deleted without a prompt or an error', async () => {
        const { phone, store } = await startAndRevokePermission();

        await commitAndSync(store, { deletedTripIds: [trip.id] });

        expect((await phone.readRecords()).trips).toEqual([]);
        expect(phone.calendar.permission.promptCount).toBe(0);
        expect(phone.loggedErrors).toEqual([]);
    });

    test("a deleted trip's events are deleted at the first launch with access", async () => {
        const { phone, store } = await startAndRevokePermission();
        await commitAndSync(store, { deletedTripIds: [trip.id] });
        await startStore(phone);
        expect(listEventTitles(phone)).toHaveLength(3);

        phone.calendar.permission.status = 'granted';
        await startStore(phone);

        expect(listEventTitles(phone)).toEqual([]);
    });

    test("a deleted trip's events are deleted when access is granted for another", async () => {
        const { phone, store } = await startAndRevokePermission();
        const otherTrip = buildTrip({ title: 'Winter' });
        await commitAndSync(store, { trips: [otherTrip], deletedTripIds: [trip.id] });

        await store.dispatch(addTripToCalendar(otherTrip.id));
        await flushPromises();

        expect(listEventTitles(phone)).toEqual(['Winter']);
    });

    test('edits reach the calendar when access returns', async () => {
        const { phone, store } = await startAndRevokePermission();
        await commitAndSync(store, { trips: [{ ...trip, title: 'Renamed' }] });

        phone.calendar.permission.status = 'granted';
        await store.dispatch(resumeApp());

        expect(listEventTitles(phone)).toEqual(['Cabin', 'Renamed', 'Tram tour']);
    });
});
