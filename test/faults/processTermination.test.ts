import type { ChangeSet } from '../../src/domain/changeSet';
import { addTripToCalendar } from '../../src/store/calendar.thunks';
import type { AppStore } from '../../src/store/store';
import { buildReservation } from '../support/builders';
import type { Phone } from '../support/phone';
import { flushPromises, startStore } from '../support/startStore';
import {
    commitAndSync,
    listEventTitles,
    startTripScenario,
    toPacificTime,
    tour,
    trip,
} from '../support/tripScenario';

/**
 * Runs `action` in a new app process that terminates at `terminationStep`. Each reminder or calendar call
 * has two steps: one before the device receives it, and one before the app receives its result.
 * Resolves to the number of steps that were reached.
 */
async function runUntilStep(
    phone: Phone,
    terminationStep: number,
    action: (store: AppStore) => Promise<unknown>,
): Promise<number> {
    const services = { ...phone.services };
    const store = await startStore({ ...phone, services });
    let stepCount = 0;

    async function runStep() {
        stepCount += 1;
        if (stepCount >= terminationStep) {
            await new Promise(() => {});
        }
    }

    function interceptCalls<Service extends object>(service: Service): Service {
        return new Proxy(service, {
            get(target, property) {
                const member = Reflect.get(target, property);
                if (typeof member !== 'function') {
                    return member;
                }
                return async (...parameters: unknown[]) => {
                    await runStep();
                    const result = await member.apply(target, parameters);
                    await runStep();
                    return result;
                };
            },
        });
    }

    services.reminders = interceptCalls(services.reminders);
    services.calendar = interceptCalls(services.calendar);
    void action(store);
    await flushPromises();
    return stepCount;
}

function readDeviceState({ reminders, calendar }: Phone) {
    return { reminders: new Set(reminders.pending), events: new Set(calendar.listEvents()) };
}

async function createPhoneWithTripOnCalendar() {
    const { phone, store } = await startTripScenario();
    await store.dispatch(addTripToCalendar(trip.id));
    return phone;
}

const at = toPacificTime('2027-09-01T08:00');

test.each<[string, ChangeSet]>([
    [
        'adding a reservation',
        { reservations: [buildReservation(trip, { at, reminderOffsetsMin: [0] })] },
    ],
    ['moving a reservation', { reservations: [{ ...tour, at }] }],
    ['deleting a reservation', { deletedReservationIds: [tour.id] }],
    ['renaming a trip', { trips: [{ ...trip, title: 'Renamed' }] }],
    ['deleting a trip', { deletedTripIds: [trip.id] }],
    ['changing the language', { settings: { language: 'de' } }],
])(
    'the next launch completes %s when the app terminates at any step of the sync',
    async (_, changes) => {
        const commit = (store: AppStore) => commitAndSync(store, changes);
        const referencePhone = await createPhoneWithTripOnCalendar();
        const initialState = readDeviceState(referencePhone);
        const stepCount = await runUntilStep(referencePhone, Infinity, commit);
        const expectedState = readDeviceState(referencePhone);
        expect(expectedState).not.toEqual(initialState);

        for (let step = 1; step <= stepCount; step += 1) {
            const phone = await createPhoneWithTripOnCalendar();
            await runUntilStep(phone, step, commit);

            await startStore(phone);

            expect({ step, ...readDeviceState(phone) }).toEqual({ step, ...expectedState });
        }
    },
);

describe('when the app terminates at any step of Add to calendar', () => {
    const addToCalendar = (store: AppStore) => store.dispatch(addTripToCalendar(trip.id));

    async function createInterruptedPhones() {
        const reference = await startTripScenario();
        const stepCount = await runUntilStep(reference.phone, Infinity, addToCalendar);
        const phones: Phone[] = [];
        for (let step = 1; step <= stepCount; step += 1) {
            const { phone } = await startTripScenario();
            await runUntilStep(phone, step, addToCalendar);
            phones.push(phone);
        }
        return phones;
    }

    test('a second tap creates no duplicate', async () => {
        expect.hasAssertions();
        for (const phone of await createInterruptedPhones()) {
            await addToCalendar(await startStore(phone));

            expect(listEventTitles(phone)).toEqual(['Cabin', 'Summer in Yosemite', 'Tram tour']);
        }
    });

    test('deleting the trip before the next sync leaves no event', async () => {
        expect.hasAssertions();
        for (const phone of await createInterruptedPhones()) {
            phone.calendar.permission.status = 'denied';
            await commitAndSync(await startStore(phone), { deletedTripIds: [trip.id] });

            phone.calendar.permission.status = 'granted';
            await startStore(phone);

            expect(listEventTitles(phone)).toEqual([]);
        }
    });
});
