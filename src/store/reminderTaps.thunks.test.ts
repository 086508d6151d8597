import { flushPromises, startStore } from '../../test/support/startStore';
import { cabin, commitAndSync, startTripScenario, trip } from '../../test/support/tripScenario';
import { resolveReminderTap } from './reminderTaps.thunks';

async function startWithTap() {
    const { phone, store } = await startTripScenario();
    return { phone, store, tap: { reminderId: phone.reminders.pending[0]!.id, tapId: 'first' } };
}

test('finds the reservation of a tapped reminder', async () => {
    const { store, tap } = await startWithTap();

    expect(store.dispatch(resolveReminderTap(tap))).toEqual({
        status: 'found',
        reservation: cabin,
    });
});

test('finds the reservation when storage is full', async () => {
    const { phone, store, tap } = await startWithTap();
    phone.storage.remainingWriteCount = 0;

    expect(store.dispatch(resolveReminderTap(tap)).status).toBe('found');
});

test('reports a deleted trip', async () => {
    const { store, tap } = await startWithTap();
    await commitAndSync(store, { deletedTripIds: [trip.id] });

    expect(store.dispatch(resolveReminderTap(tap)).status).toBe('deleted');
});

test('recognizes an earlier tap after a later tap and a restart', async () => {
    const { phone, store, tap } = await startWithTap();
    store.dispatch(resolveReminderTap(tap));
    store.dispatch(resolveReminderTap({ ...tap, tapId: 'second' }));
    await flushPromises();

    const restartedStore = await startStore(phone);

    expect(restartedStore.dispatch(resolveReminderTap(tap)).status).toBe('already_handled');
});
