import { addTripToCalendar } from '../../src/store/calendar.thunks';
import { resumeApp } from '../../src/store/lifecycle.thunks';
import {
    cabin,
    commitAndSync,
    listEventTitles,
    startTripScenario,
    tour,
    trip,
} from '../support/tripScenario';

const ALL_TITLES = ['Cabin', 'Summer in Yosemite', 'Tram tour'];

// Each of the three events takes one calendar write and two storage writes.
const FAILURE_CASES = [
    ...[0, 1, 2].map((writeCount) => ['calendar', writeCount] as const),
    ...[0, 1, 2, 3, 4, 5].map((writeCount) => ['storage', writeCount] as const),
];

describe.each(FAILURE_CASES)(
    'when the %s fails after %d writes of Add to calendar',
    (service, writeCount) => {
        async function startWithFailedWrite() {
            const { phone, store } = await startTripScenario();
            phone[service].remainingWriteCount = writeCount;
            await expect(store.dispatch(addTripToCalendar(trip.id))).rejects.toThrow('injected');
            phone[service].remainingWriteCount = Infinity;
            return { phone, store };
        }

        test('a second tap completes the events without a duplicate', async () => {
            const { phone, store } = await startWithFailedWrite();

            await store.dispatch(addTripToCalendar(trip.id));

            expect(listEventTitles(phone)).toEqual(ALL_TITLES);
        });

        test('deleting the trip leaves no event', async () => {
            const { phone, store } = await startWithFailedWrite();

            await commitAndSync(store, { deletedTripIds: [trip.id] });

            expect(listEventTitles(phone)).toEqual([]);
        });
    },
);

describe('for a trip that is on the calendar', () => {
    async function startWithTripOnCalendar() {
        const scenario = await startTripScenario();
        await scenario.store.dispatch(addTripToCalendar(trip.id));
        return scenario;
    }

    test('the next foreground completes a deletion that failed halfway', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        phone.calendar.remainingWriteCount = 1;
        await commitAndSync(store, { deletedTripIds: [trip.id] });
        expect(listEventTitles(phone)).toHaveLength(2);

        phone.calendar.remainingWriteCount = Infinity;
        await store.dispatch(resumeApp());

        expect(listEventTitles(phone)).toEqual([]);
    });

    test('a failed update does not prevent the next one', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        jest.spyOn(phone.calendar, 'updateEvent').mockRejectedValueOnce(new Error('injected'));

        await commitAndSync(store, {
            reservations: [cabin, tour].map((reservation) => ({ ...reservation, name: 'Edited' })),
        });

        expect(listEventTitles(phone)).toEqual(['Cabin', 'Edited', 'Summer in Yosemite']);
    });

    test('reverting an edit whose update was not recorded restores the event', async () => {
        const { phone, store } = await startWithTripOnCalendar();
        jest.spyOn(phone.calendar, 'updateEvent').mockImplementationOnce(async (eventId, event) => {
            phone.calendar.events.set(eventId, event);
            phone.storage.remainingWriteCount = 0;
            return true;
        });
        await commitAndSync(store, { trips: [{ ...trip, title: 'Renamed' }] });
        phone.storage.remainingWriteCount = Infinity;

        await commitAndSync(store, { trips: [trip] });

        expect(listEventTitles(phone)).toEqual(ALL_TITLES);
    });
});
