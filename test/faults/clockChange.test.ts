import { addTripToCalendar } from '../../src/store/calendar.thunks';
import { refreshClock } from '../../src/store/lifecycle.thunks';
import { selectToday } from '../../src/store/locale.selectors';
import type { AppStore } from '../../src/store/store';
import { buildReservation } from '../support/builders';
import type { Phone } from '../support/phone';
import { CABIN_REMINDER_INSTANT, startTripScenario, trip } from '../support/tripScenario';

/** Changes the zone without a foreground event, and runs the next minute's refresh. */
async function changeTimeZone(phone: Phone, store: AppStore, timeZone: string) {
    phone.device.settings = { ...phone.device.settings, timeZone };
    await store.dispatch(refreshClock());
}

describe('when the time zone changes while the app is open', () => {
    test('the current date follows the new zone', async () => {
        const { phone, store } = await startTripScenario({ now: '2027-03-12T18:00:00Z' });

        await changeTimeZone(phone, store, 'Asia/Tokyo');

        expect(selectToday(store.getState())).toBe('2027-03-13');
    });

    test('a reminder keeps its instant and names its zone', async () => {
        const { phone, store } = await startTripScenario();

        await changeTimeZone(phone, store, 'America/New_York');

        expect(phone.reminders.pending[0]).toMatchObject({
            fireAt: new Date(CABIN_REMINDER_INSTANT),
            body: expect.stringMatching(/4:00\sPM PDT/),
        });
    });

    test('a reminder for an unknown hour moves to 09:00 in the new zone', async () => {
        const booking = buildReservation(trip, { opensOn: '2027-04-10', reminderOffsetsMin: [0] });
        const { phone, store } = await startTripScenario({
            records: { trips: [trip], reservations: [booking] },
        });

        await changeTimeZone(phone, store, 'America/New_York');

        expect(phone.reminders.pending).toMatchObject([
            { fireAt: new Date('2027-04-09T09:00-04:00') },
        ]);
    });

    test('no calendar event changes', async () => {
        const { phone, store } = await startTripScenario();
        await store.dispatch(addTripToCalendar(trip.id));
        const expectedEvents = phone.calendar.listEvents();

        await changeTimeZone(phone, store, 'Asia/Tokyo');

        expect(phone.calendar.listEvents()).toEqual(expectedEvents);
    });
});

test('a refresh with unchanged device settings schedules nothing', async () => {
    const { phone, store } = await startTripScenario();
    phone.reminders.scheduleCallCount = 0;
    phone.device.settings = structuredClone(phone.device.settings);
    phone.clock.advanceTo('2027-03-12T18:01:00Z');

    await store.dispatch(refreshClock());

    expect(phone.reminders.scheduleCallCount).toBe(0);
});
