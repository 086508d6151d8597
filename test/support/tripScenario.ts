import type { ChangeSet } from '../../src/domain/changeSet';
import { commitChanges } from '../../src/store/commit.thunks';
import type { AppStore } from '../../src/store/store';
import { buildReservation, buildTrip } from './builders';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { flushPromises, startStore } from './startStore';

export const toPacificTime = (dateTime: string) => ({ dateTime, timeZone: 'America/Los_Angeles' });

export const trip = buildTrip();
export const cabin = buildReservation(trip, {
    type: 'lodging',
    name: 'Cabin',
    at: toPacificTime('2027-07-17T16:00'),
    reminderOffsetsMin: [120],
});
export const tour = buildReservation(trip, {
    name: 'Tram tour',
    at: toPacificTime('2027-07-18T14:00'),
    reminderOffsetsMin: [120],
});
export const CABIN_REMINDER_INSTANT = '2027-07-17T21:00:00Z';

/** One trip with two timed reservations, on a phone that has granted both permissions. */
export const TRIP_SCENARIO = {
    records: { trips: [trip], reservations: [cabin, tour] },
    notifications: 'granted',
    calendar: 'granted',
} satisfies PhoneOptions;

export async function startTripScenario(options: PhoneOptions = {}) {
    const phone = await createPhone({ ...TRIP_SCENARIO, ...options });
    return { phone, store: await startStore(phone) };
}

/** Resolves after the transaction and the syncs that follow it. */
export async function commitAndSync(store: AppStore, changes: ChangeSet) {
    await store.dispatch(commitChanges(() => changes));
    await flushPromises();
}

export function listReminderTitles(phone: Phone) {
    return phone.reminders.pending.map(({ title }) => title).sort();
}

export function listEventTitles(phone: Phone) {
    return phone.calendar
        .listEvents()
        .map(({ title }) => title)
        .sort();
}
