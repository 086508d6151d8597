import { buildReservation } from '../../test/support/builders';
import {
    cabin,
    CABIN_REMINDER_INSTANT,
    commitAndSync,
    listReminderTitles,
    startTripScenario,
    toPacificTime,
    tour,
    trip,
} from '../../test/support/tripScenario';
import { addDays, MS_PER_MINUTE } from '../domain/dates';
import { resumeApp } from './lifecycle.thunks';
import { selectAreRemindersOff } from './records.selectors';
import {
    enableReminders,
    requestReminderPermission,
    requestReminderPermissionOnce,
} from './reminderPermission.thunks';

describe('sync', () => {
    test('schedules the stored reminders at launch', async () => {
        const { phone } = await startTripScenario();

        expect(listReminderTitles(phone)).toEqual(['Cabin', 'Tram tour']);
    });

    test('replaces the trigger of an edited time', async () => {
        const { phone, store } = await startTripScenario();

        await commitAndSync(store, {
            reservations: [{ ...tour, at: toPacificTime('2027-07-19T10:00') }],
        });

        expect(phone.reminders.pending.map(({ fireAt }) => fireAt)).toEqual([
            new Date(CABIN_REMINDER_INSTANT),
            new Date('2027-07-19T15:00:00Z'),
        ]);
    });

    test('cancels the old trigger when the edited one is too close to schedule', async () => {
        const { phone, store } = await startTripScenario({ now: '2027-03-12T17:59:58Z' });

        await commitAndSync(store, {
            reservations: [{ ...tour, at: toPacificTime('2027-03-12T12:00') }],
        });

        expect(listReminderTitles(phone)).toEqual(['Cabin']);
    });

    test('schedules only the edited reservation after a save', async () => {
        const { phone, store } = await startTripScenario();
        phone.reminders.scheduleCallCount = 0;

        await commitAndSync(store, { reservations: [{ ...tour, name: 'Edited' }] });

        expect(phone.reminders.scheduleCallCount).toBe(1);
    });

    test('rewrites the text after the trip is renamed', async () => {
        const { phone, store } = await startTripScenario();

        await commitAndSync(store, { trips: [{ ...trip, title: 'Renamed' }] });

        expect(phone.reminders.pending[0]?.body).toContain('Renamed');
    });

    test('rewrites the text after a language change', async () => {
        const { phone, store } = await startTripScenario();

        await commitAndSync(store, { settings: { language: 'de' } });

        expect(phone.reminders.pending[0]?.body).toContain('17. Juli');
    });

    test("cancels a deleted trip's reminders", async () => {
        const { phone, store } = await startTripScenario();

        await commitAndSync(store, { deletedTripIds: [trip.id] });

        expect(phone.reminders.pending).toEqual([]);
    });

    test('schedules the other reminders when one fails', async () => {
        const { phone, store } = await startTripScenario({ records: { trips: [trip] } });
        jest.spyOn(phone.reminders, 'schedule').mockRejectedValueOnce(new Error('injected'));

        await commitAndSync(store, { reservations: [cabin, tour] });

        expect(listReminderTitles(phone)).toEqual(['Tram tour']);
    });

    test('schedules reminders when the channel cannot be configured', async () => {
        const { phone, store } = await startTripScenario({ notifications: 'grant' });
        jest.spyOn(phone.reminders, 'configureChannel').mockRejectedValue(new Error('injected'));

        await store.dispatch(requestReminderPermission());

        expect(listReminderTitles(phone)).toEqual(['Cabin', 'Tram tour']);
    });

    test('restores the alarms that a force stop deleted', async () => {
        const { phone, store } = await startTripScenario();
        phone.reminders.deleteAlarms();

        await store.dispatch(resumeApp());
        phone.clock.advanceTo(CABIN_REMINDER_INSTANT);

        expect(phone.reminders.delivered).toMatchObject([{ title: 'Cabin' }]);
    });

    test('does not cancel an inexact alarm that is due but not yet delivered', async () => {
        const { phone, store } = await startTripScenario();
        phone.reminders.deliveryDelayMs = 30 * MS_PER_MINUTE;
        phone.clock.advanceTo('2027-07-17T21:10:00Z');

        await store.dispatch(resumeApp());
        phone.clock.advanceTo('2027-07-17T21:30:00Z');

        expect(phone.reminders.delivered).toMatchObject([{ title: 'Cabin' }]);
    });
});

describe('with more reminders than the platform holds', () => {
    const dates = Array.from({ length: 520 }, (_, index) => addDays('2027-04-01', index));
    const reservations = [...dates].reverse().map((date) =>
        buildReservation(trip, {
            name: date,
            at: toPacificTime(`${date}T09:00`),
            reminderOffsetsMin: [0],
        }),
    );
    const records = { trips: [trip], reservations };

    test('schedules the earliest 60 on iOS', async () => {
        const { phone } = await startTripScenario({ records });

        expect(listReminderTitles(phone)).toEqual(dates.slice(0, 60));
    });

    test('schedules the earliest 400 on Android', async () => {
        const { phone, store } = await startTripScenario({ records });
        phone.reminders.simulateAndroid();

        await store.dispatch(resumeApp());

        expect(listReminderTitles(phone)).toEqual(dates.slice(0, 400));
    });

    test('schedules later ones on foreground after earlier ones fired', async () => {
        const { phone, store } = await startTripScenario({ records });
        phone.clock.advanceTo('2027-04-10T16:01:00Z');

        await store.dispatch(resumeApp());

        expect(listReminderTitles(phone)).toEqual(dates.slice(10, 70));
    });
});

describe('permission', () => {
    test('is not requested at launch', async () => {
        const { phone } = await startTripScenario({ notifications: 'grant' });

        expect(phone.reminders.permission.promptCount).toBe(0);
    });

    test('is not requested for a reservation without a future reminder', async () => {
        const { phone, store } = await startTripScenario({ notifications: 'grant' });

        await store.dispatch(requestReminderPermissionOnce([buildReservation(trip)]));

        expect(phone.reminders.permission.promptCount).toBe(0);
    });

    test('is requested automatically once, although Android allows a second prompt', async () => {
        const { phone, store } = await startTripScenario({ notifications: 'deny' });
        await store.dispatch(requestReminderPermissionOnce([tour]));
        phone.reminders.permission.status = 'requestable';

        await store.dispatch(requestReminderPermissionOnce([tour]));

        expect(phone.reminders.permission.promptCount).toBe(1);
    });

    test('a grant schedules every stored reminder', async () => {
        const { phone, store } = await startTripScenario({ notifications: 'grant' });

        await store.dispatch(requestReminderPermissionOnce([tour]));

        expect(listReminderTitles(phone)).toEqual(['Cabin', 'Tram tour']);
    });

    test('no intermediate state of a grant reports reminders as off', async () => {
        const { store } = await startTripScenario({ notifications: 'grant' });
        const observedValues = new Set<boolean>();
        store.subscribe(() => observedValues.add(selectAreRemindersOff(store.getState())));

        await store.dispatch(requestReminderPermission());

        expect([...observedValues]).toEqual([false]);
    });

    test('a grant takes effect when storage is full', async () => {
        const { phone, store } = await startTripScenario({ notifications: 'grant' });
        phone.storage.remainingWriteCount = 0;

        await store.dispatch(enableReminders());

        expect(listReminderTitles(phone)).toEqual(['Cabin', 'Tram tour']);
    });

    test('enableReminders opens the system settings after a final denial', async () => {
        const { phone, store } = await startTripScenario({ notifications: 'denied' });

        await store.dispatch(enableReminders());

        expect(phone.system.settingsOpenCount).toBe(1);
    });
});
