import { buildPackingItem, buildTrip } from '../../test/support/builders';
import type { PackingItem } from './packingItem';
import { indexPackingItems, listPackingEntries } from './packingList';
import type { Suggestions } from './packingSuggestions';

const trip = buildTrip();
const TENT_SUGGESTIONS: Suggestions = new Map([['tent', { kind: 'campsite' }]]);

const buildTent = (fields: Partial<PackingItem>) =>
    buildPackingItem(trip, { suggestionId: 'tent', ...fields });

function listEntries(items: PackingItem[], suggestions: Suggestions = new Map()) {
    return listPackingEntries(suggestions, indexPackingItems(items));
}

test('lists a suggestion that has no record', () => {
    expect(listEntries([], TENT_SUGGESTIONS)).toMatchObject([
        { gearId: 'tent', category: 'camp', reason: { kind: 'campsite' }, isPacked: false },
    ]);
});

test('keeps a packed suggestion whose reason no longer applies', () => {
    expect(listEntries([buildTent({ isPacked: true })])).toMatchObject([
        { gearId: 'tent', reason: null, isPacked: true },
    ]);
});

test('omits a removed suggestion', () => {
    expect(listEntries([buildTent({ isRemoved: true })], TENT_SUGGESTIONS)).toEqual([]);
});

test('the later updatedAt wins between records with one suggestionId, in either order', () => {
    const items = [
        buildTent({ isPacked: true, updatedAt: '2027-02-02T00:00:00.000Z' }),
        buildTent({ isRemoved: true, updatedAt: '2027-02-01T00:00:00.000Z' }),
    ];
    expect(listEntries(items)).toMatchObject([{ isPacked: true }]);
    expect(listEntries(items.toReversed())).toMatchObject([{ isPacked: true }]);
});

test.each(['kayak', 'constructor'])(
    'lists the unknown suggestionId "%s" by name',
    (suggestionId) => {
        const item = buildPackingItem(trip, { suggestionId, name: 'Kayak' });
        expect(listEntries([item])).toMatchObject([{ gearId: null, name: 'Kayak' }]);
    },
);

test('lists added items after the suggestions, oldest first', () => {
    const newerItem = buildPackingItem(trip, { createdAt: '2027-02-02T00:00:00.000Z' });
    const olderItem = buildPackingItem(trip);
    const keys = listEntries([newerItem, olderItem], TENT_SUGGESTIONS).map(({ key }) => key);
    expect(keys).toEqual(['tent', olderItem.id, newerItem.id]);
});
