import { DEFAULT_NOW } from '../../test/fakes/fakes';
import { buildPlanItem, buildTrip } from '../../test/support/builders';
import { createPhone } from '../../test/support/phone';
import { startStore } from '../../test/support/startStore';
import { selectDayEntries } from './planItems.selectors';
import { deletePlanItem, restorePlanItem, savePlanItem } from './planItems.thunks';
import type { AppStore } from './store';
import { deleteTrip } from './trips.thunks';

const trip = buildTrip();
const swim = buildPlanItem(trip, { name: 'Swim', sortIndex: 0 });
const picnic = buildPlanItem(trip, { name: 'Picnic', sortIndex: 1 });
const museum = buildPlanItem(trip, { name: 'Museum', sortIndex: 2 });

async function startPlanStore() {
    const phone = await createPhone({
        records: { trips: [trip], planItems: [swim, picnic, museum] },
    });
    return { phone, store: await startStore(phone) };
}

function listNames(store: AppStore, dayIndex = 0) {
    return selectDayEntries(store.getState(), trip, dayIndex).map(({ record }) => record.name);
}

test('a new order persists across a restart', async () => {
    const { phone, store } = await startPlanStore();
    await store.dispatch(savePlanItem(museum, 0));
    expect(listNames(await startStore(phone))).toEqual(['Museum', 'Swim', 'Picnic']);
});

test('moves an item to another day', async () => {
    const { store } = await startPlanStore();
    await store.dispatch(savePlanItem({ ...swim, dayIndex: 1 }));
    expect([listNames(store, 0), listNames(store, 1)]).toEqual([['Picnic', 'Museum'], ['Swim']]);
});

test('an edit changes only updatedAt and the edited field of that item', async () => {
    const { store } = await startPlanStore();
    await store.dispatch(savePlanItem({ ...picnic, name: 'Lunch' }));
    expect(Object.values(store.getState().planItems)).toEqual([
        swim,
        { ...picnic, name: 'Lunch', updatedAt: DEFAULT_NOW },
        museum,
    ]);
});

test('a failed write leaves the order unchanged', async () => {
    const { phone, store } = await startPlanStore();
    phone.storage.remainingWriteCount = 0;
    await expect(store.dispatch(savePlanItem(museum, 0))).rejects.toThrow('SQLITE_FULL');
    expect(listNames(store)).toEqual(['Swim', 'Picnic', 'Museum']);
});

test('a restored item returns to its index', async () => {
    const { store } = await startPlanStore();
    await store.dispatch(deletePlanItem(picnic.id));
    await store.dispatch(restorePlanItem(picnic));
    expect(listNames(store)).toEqual(['Swim', 'Picnic', 'Museum']);
});

test('restoring an item of a deleted trip stores nothing', async () => {
    const { phone, store } = await startPlanStore();
    await store.dispatch(deleteTrip(trip.id));
    await store.dispatch(restorePlanItem(picnic));
    expect((await phone.readRecords()).planItems).toEqual([]);
});
