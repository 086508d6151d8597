import fc from 'fast-check';
import {
    buildPackingItem,
    buildPlanItem,
    buildReservation,
    buildTrip,
    buildVisit,
} from '../../test/support/builders';
import { openTestDatabase } from '../../test/support/database';
import type { ChangeSet } from '../domain/changeSet';
import { migrateDatabase } from './migrations';
import { readRecords, writeChanges } from './records';

const trip = buildTrip();
const tripRecords = {
    trips: [trip],
    reservations: [buildReservation(trip)],
    planItems: [buildPlanItem(trip)],
    packingItems: [buildPackingItem(trip)],
    visits: [buildVisit({ tripId: trip.id })],
};

async function createDatabase(changes: ChangeSet = tripRecords) {
    const database = openTestDatabase();
    await migrateDatabase(database);
    await writeChanges(database, changes);
    return database;
}

test('reads the records that were written, including null and false fields', async () => {
    expect(await readRecords(await createDatabase())).toMatchObject(tripRecords);
});

test.each([
    "'); DROP TABLE trips; --",
    '007',
    'null',
    '{"title": 1}',
    'C:\\trips\r\n"🏕️"',
    'before\0after',
])('stores the text %j without loss', async (notes) => {
    const trips = [buildTrip({ notes })];

    expect((await readRecords(await createDatabase({ trips }))).trips).toEqual(trips);
});

test('stores any valid text without loss', async () => {
    const database = await createDatabase();

    await fc.assert(
        fc.asyncProperty(fc.string({ unit: 'binary' }), async (notes) => {
            const trips = [buildTrip({ ...trip, notes })];
            await writeChanges(database, { trips });

            expect((await readRecords(database)).trips).toEqual(trips);
        }),
        { seed: 63 },
    );
});

test('updating a trip keeps the records that refer to it', async () => {
    const database = await createDatabase();
    const trips = [{ ...trip, title: 'Edited' }];

    await writeChanges(database, { trips });

    expect(await readRecords(database)).toMatchObject({ ...tripRecords, trips });
});

test('deleting a trip deletes its reservations and items, and unlinks its visit', async () => {
    const database = await createDatabase();

    await writeChanges(database, { deletedTripIds: [trip.id] });

    expect(await readRecords(database)).toMatchObject({
        trips: [],
        reservations: [],
        planItems: [],
        packingItems: [],
        visits: [{ tripId: null }],
    });
});

test('a reservation without its trip rolls the whole transaction back', async () => {
    const database = await createDatabase({});
    const changes = { trips: [trip], reservations: [buildReservation(buildTrip())] };

    await expect(writeChanges(database, changes)).rejects.toThrow('FOREIGN KEY');

    expect((await readRecords(database)).trips).toEqual([]);
});

test('writing one setting keeps the others', async () => {
    const database = await createDatabase({ settings: { theme: 'dark', language: 'de' } });

    await writeChanges(database, { settings: { language: 'fi' } });

    expect((await readRecords(database)).settings).toEqual({ theme: 'dark', language: 'fi' });
});

test('writes 2,000 records with one statement', async () => {
    const database = await createDatabase();
    const runStatement = jest.spyOn(database, 'runAsync');
    const reservations = Array.from({ length: 2000 }, () => buildReservation(trip));

    await writeChanges(database, { reservations });

    expect(runStatement).toHaveBeenCalledTimes(1);
});
