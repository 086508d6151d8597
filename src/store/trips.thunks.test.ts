import { buildComputedBooking, buildParty, UPPER_PINES } from '../../test/support/bookings';
import { buildPlanItem, buildTrip } from '../../test/support/builders';
import { cabin, toPacificTime, startTripScenario, trip } from '../../test/support/tripScenario';
import { createTrip, updateTrip } from './trips.thunks';

const AUGUST_DATES = { startDate: '2027-08-20', endDate: '2027-08-23' };

describe('createTrip', () => {
    test('stores the park name as the title when the title is blank', async () => {
        const { phone, store } = await startTripScenario({ records: {} });
        await store.dispatch(createTrip(trip.id, { ...trip, title: '  ' }));
        expect((await phone.readRecords()).trips).toMatchObject([{ title: 'Yosemite' }]);
    });

    test('copies the party of the most recently created trip that has one', async () => {
        const trips = [
            buildTrip({ party: buildParty({ adultCount: 5 }), updatedAt: '2027-03-01T00:00:00Z' }),
            buildTrip({ party: buildParty(), createdAt: '2027-02-01T00:00:00Z' }),
            buildTrip({ party: null, createdAt: '2027-03-01T00:00:00Z' }),
        ];
        const { store } = await startTripScenario({ records: { trips } });
        await store.dispatch(createTrip(trip.id, trip));
        expect(store.getState().trips[trip.id]?.party).toEqual(buildParty());
    });

    test('plans the given outing for the first day', async () => {
        const outing = { kind: 'hike', catalogId: 'mist-trail', name: 'Mist Trail' } as const;
        const { phone, store } = await startTripScenario({ records: {} });
        await store.dispatch(createTrip(trip.id, trip, outing));
        expect((await phone.readRecords()).planItems).toMatchObject([
            { ...outing, tripId: trip.id, dayIndex: 0 },
        ]);
    });
});

describe('updateTrip', () => {
    const booking = buildComputedBooking(UPPER_PINES, trip);
    const records = { trips: [trip], reservations: [booking] };

    test('keeps the date of a one-day booking when only startDate changes', async () => {
        const acadiaTrip = buildTrip({
            parkId: 'acad',
            startDate: '2027-07-14',
            endDate: '2027-07-18',
        });
        const entry = buildComputedBooking('acad-cadillac-summit-road', acadiaTrip, {
            dayIndex: 2,
        });
        const { phone, store } = await startTripScenario({
            records: { trips: [acadiaTrip], reservations: [entry] },
        });
        await store.dispatch(updateTrip(acadiaTrip.id, { ...acadiaTrip, startDate: '2027-07-15' }));
        expect((await phone.readRecords()).reservations).toMatchObject([
            { arrivalDate: '2027-07-16', opensAt: entry.opensAt },
        ]);
    });

    test('moves a computed booking opening with the dates', async () => {
        const { phone, store } = await startTripScenario({ records });
        await store.dispatch(updateTrip(trip.id, { ...trip, ...AUGUST_DATES }));
        expect((await phone.readRecords()).reservations).toMatchObject([
            { opensAt: toPacificTime('2027-04-15T07:00'), updatedAt: '2027-03-12T18:00:00.000Z' },
        ]);
    });

    test('does not move a typed time', async () => {
        const { store } = await startTripScenario();
        await store.dispatch(updateTrip(trip.id, { ...trip, ...AUGUST_DATES }));
        expect(store.getState().reservations[cabin.id]).toEqual(cabin);
    });

    test('rolls back the trip when its moved booking cannot be written', async () => {
        const { phone, store } = await startTripScenario({ records });
        phone.storage.remainingWriteCount = 1;
        const write = store.dispatch(updateTrip(trip.id, { ...trip, ...AUGUST_DATES }));
        await expect(write).rejects.toThrow('SQLITE_FULL');
        expect(await phone.readRecords()).toMatchObject(records);
    });

    test('keeps a plan item on its date when the trip starts a day earlier', async () => {
        const planItems = [buildPlanItem(trip, { dayIndex: 1 })];
        const { phone, store } = await startTripScenario({ records: { trips: [trip], planItems } });
        await store.dispatch(updateTrip(trip.id, { ...trip, startDate: '2027-07-16' }));
        expect((await phone.readRecords()).planItems).toMatchObject([{ dayIndex: 2 }]);
    });
});
