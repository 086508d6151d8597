import { buildUserData } from '../../test/support/backups';
import {
    buildPackingItem,
    buildPlanItem,
    buildReservation,
    buildTrip,
    buildVisit,
} from '../../test/support/builders';
import { getPark } from '../catalog/parks';
import { mergeUserData } from './backupMerge';
import type { UserData } from './changeSet';

const EARLIER = '2026-06-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';
const NOW = '2027-03-12T18:00:00.000Z';
const trip = buildTrip();
const trips = [trip];

function mergeRecords(local: Partial<UserData>, imported: Partial<UserData>) {
    return mergeUserData(buildUserData(local), buildUserData(imported), { now: NOW, getPark });
}

describe('records with an id', () => {
    test('keeps a local record that the file lacks', () => {
        const importedTrip = buildTrip();

        expect(mergeRecords({ trips }, { trips: [importedTrip] }).trips).toEqual([
            trip,
            importedTrip,
        ]);
    });

    test('replaces each kind of record with a later edit', () => {
        const reservation = buildReservation(trip);
        const planItem = buildPlanItem(trip);
        const packingItem = buildPackingItem(trip);
        const local = {
            trips,
            reservations: [reservation],
            planItems: [planItem],
            packingItems: [packingItem],
        };
        const edit = { name: 'Edited', updatedAt: LATER };
        const imported = {
            trips: [{ ...trip, title: 'Edited', updatedAt: LATER }],
            reservations: [{ ...reservation, ...edit }],
            planItems: [{ ...planItem, ...edit }],
            packingItems: [{ ...packingItem, ...edit }],
        };

        expect(mergeRecords(local, imported)).toMatchObject(imported);
    });

    test.each([
        ['an earlier', EARLIER],
        ['the same', trip.updatedAt],
    ])('keeps the local record when the file has %s updatedAt', (_description, updatedAt) => {
        const imported = { trips: [{ ...trip, title: 'Edited', updatedAt }] };

        expect(mergeRecords({ trips }, imported).trips).toEqual([trip]);
    });

    test('gives a trip with a blank title the name of its park', () => {
        const merged = mergeRecords({}, { trips: [buildTrip({ title: ' ' })] });

        expect(merged.trips[0]?.title).toBe('Yosemite');
    });

    test('rejects a reservation that has the id of a local trip', () => {
        const otherTrip = buildTrip();
        const reservations = [buildReservation(otherTrip, { id: trip.id })];

        expect(() => mergeRecords({ trips }, { trips: [otherTrip], reservations })).toThrow(
            expect.objectContaining({ code: 'duplicateId' }),
        );
    });
});

describe('visits', () => {
    const oldVisit = buildVisit({ visitedOn: '1974', createdAt: EARLIER, updatedAt: EARLIER });
    const newVisit = buildVisit({ visitedOn: '2027-02-01', createdAt: LATER, updatedAt: LATER });

    test('replaces a visit with a later edit of the same record', () => {
        const editedVisit = { ...oldVisit, visitedOn: '1975', updatedAt: LATER };

        const merged = mergeRecords({ visits: [oldVisit] }, { visits: [editedVisit] });

        expect(merged.visits).toEqual([editedVisit]);
    });

    test('combines separate records, with the earliest date as the first visit', () => {
        const merged = mergeRecords({ visits: [newVisit] }, { visits: [oldVisit] });

        expect(merged.visits).toMatchObject([
            { visitedOn: '1974', returnVisitDates: ['2027-02-01'] },
        ]);
    });

    test('gives an undated local visit the imported date', () => {
        const merged = mergeRecords({ visits: [buildVisit()] }, { visits: [oldVisit] });

        expect(merged.visits).toMatchObject([{ visitedOn: '1974', returnVisitDates: [] }]);
    });

    test('does not combine the same record twice', () => {
        const merged = mergeRecords({ visits: [newVisit] }, { visits: [oldVisit] });

        expect(mergeRecords(merged, { visits: [oldVisit] }).visits[0]).toBe(merged.visits[0]);
    });

    test('keeps the local date of a combined visit after an edit on the other device', () => {
        const merged = mergeRecords({ visits: [newVisit] }, { visits: [oldVisit] });
        const updatedAt = '2028-01-01T00:00:00.000Z';
        const editedVisit = { ...oldVisit, returnVisitDates: ['1990'], updatedAt };

        expect(mergeRecords(merged, { visits: [editedVisit] }).visits).toMatchObject([
            { visitedOn: '1974', returnVisitDates: ['1990', '2027-02-01'] },
        ]);
    });

    test('treats a combined visit as a later edit of its local record', () => {
        const merged = mergeRecords({ visits: [newVisit] }, { visits: [oldVisit] });

        expect(mergeRecords({ visits: [newVisit] }, merged).visits).toEqual(merged.visits);
    });

    test('keeps a tripId that only the device has', () => {
        const merged = mergeRecords({ trips }, { visits: [buildVisit({ tripId: trip.id })] });

        expect(merged.visits[0]?.tripId).toBe(trip.id);
    });

    test('clears a tripId that is in neither the file nor the device', () => {
        const merged = mergeRecords({}, { visits: [buildVisit({ tripId: trip.id })] });

        expect(merged.visits[0]?.tripId).toBeNull();
    });
});

describe('packing items', () => {
    const earlierItem = buildPackingItem(trip, { suggestionId: 'headlamp' });
    const laterItem = buildPackingItem(trip, {
        suggestionId: 'headlamp',
        isPacked: true,
        updatedAt: LATER,
    });

    test('stores a later change to the same suggestion under the local id', () => {
        const merged = mergeRecords({ packingItems: [earlierItem] }, { packingItems: [laterItem] });

        expect(merged.packingItems).toEqual([{ ...laterItem, id: earlierItem.id }]);
    });

    test('ignores an earlier change to the same suggestion', () => {
        const merged = mergeRecords({ packingItems: [laterItem] }, { packingItems: [earlierItem] });

        expect(merged.packingItems).toEqual([laterItem]);
    });

    test('keeps the later of two changes to one suggestion in the same file', () => {
        const merged = mergeRecords({}, { packingItems: [earlierItem, laterItem] });

        expect(merged.packingItems).toMatchObject([{ isPacked: true }]);
    });

    test('keeps the same suggestion of two trips separate', () => {
        const otherItem = buildPackingItem(buildTrip(), { suggestionId: 'headlamp' });

        const merged = mergeRecords({ packingItems: [earlierItem] }, { packingItems: [otherItem] });

        expect(merged.packingItems).toEqual([earlierItem, otherItem]);
    });

    test('keeps two added items of the same name', () => {
        const local = { packingItems: [buildPackingItem(trip)] };
        const imported = { packingItems: [buildPackingItem(trip)] };

        expect(mergeRecords(local, imported).packingItems).toHaveLength(2);
    });
});
