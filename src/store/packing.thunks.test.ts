import { buildPackingItem, buildTrip } from '../../test/support/builders';
import { createPhone } from '../../test/support/phone';
import { startStore } from '../../test/support/startStore';
import type { PackingItem } from '../domain/packingItem';
import { selectPackingEntry } from './packing.selectors';
import {
    removePackingEntry,
    restorePackingItem,
    restoreSuggestions,
    savePackingItem,
    togglePackingEntry,
} from './packing.thunks';
import { deleteTrip } from './trips.thunks';

const trip = buildTrip();
const hammock = buildPackingItem(trip, { isPacked: true });

async function startPackingStore(packingItems: PackingItem[] = []) {
    const phone = await createPhone({ records: { trips: [trip], packingItems } });
    const { dispatch, getState } = await startStore(phone);
    return { dispatch, getState, readItems: async () => (await phone.readRecords()).packingItems };
}

test('stores only the suggestion that is toggled', async () => {
    const { dispatch, readItems } = await startPackingStore();
    await dispatch(togglePackingEntry(trip, 'sun_hat'));
    expect(await readItems()).toMatchObject([
        { suggestionId: 'sun_hat', name: 'Sun hat', category: 'clothing', isPacked: true },
    ]);
});

test('two concurrent toggles leave one unpacked record', async () => {
    const { dispatch, readItems } = await startPackingStore();
    await Promise.all([
        dispatch(togglePackingEntry(trip, 'sun_hat')),
        dispatch(togglePackingEntry(trip, 'sun_hat')),
    ]);
    expect(await readItems()).toMatchObject([{ isPacked: false }]);
});

test('toggles the later of two records with one suggestionId', async () => {
    const { dispatch, getState } = await startPackingStore([
        buildPackingItem(trip, { suggestionId: 'sun_hat' }),
        buildPackingItem(trip, {
            suggestionId: 'sun_hat',
            isPacked: true,
            updatedAt: '2027-02-01T00:00:00.000Z',
        }),
    ]);
    await dispatch(togglePackingEntry(trip, 'sun_hat'));
    expect(selectPackingEntry(getState(), trip, 'sun_hat')?.isPacked).toBe(false);
});

test('a removed suggestion is not suggested again', async () => {
    const { dispatch, getState } = await startPackingStore();
    await dispatch(removePackingEntry(trip, 'sun_hat'));
    expect(selectPackingEntry(getState(), trip, 'sun_hat')).toBeUndefined();
});

test('a restored suggestion keeps isPacked', async () => {
    const { dispatch, getState } = await startPackingStore();
    await dispatch(togglePackingEntry(trip, 'sun_hat'));
    await dispatch(removePackingEntry(trip, 'sun_hat'));
    await dispatch(restoreSuggestions(trip, ['sun_hat']));
    expect(selectPackingEntry(getState(), trip, 'sun_hat')?.isPacked).toBe(true);
});

test('removing an added item deletes its record', async () => {
    const { dispatch, readItems } = await startPackingStore([hammock]);
    await dispatch(removePackingEntry(trip, hammock.id));
    expect(await readItems()).toEqual([]);
});

test('renaming an item keeps isPacked', async () => {
    const { dispatch, readItems } = await startPackingStore([hammock]);
    await dispatch(savePackingItem(trip.id, hammock.id, { name: 'Tarp', category: 'trail' }));
    expect(await readItems()).toMatchObject([{ name: 'Tarp', category: 'trail', isPacked: true }]);
});

test('restoring an item of a deleted trip stores nothing', async () => {
    const { dispatch, readItems } = await startPackingStore([hammock]);
    await dispatch(deleteTrip(trip.id));
    await dispatch(restorePackingItem(hammock));
    expect(await readItems()).toEqual([]);
});
