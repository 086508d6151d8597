import { IANAZone } from 'luxon';
import { generateUserData } from '../../dev/generatedData';
import { buildComputedBooking, UPPER_PINES } from '../../test/support/bookings';
import { buildReservation, buildTrip } from '../../test/support/builders';
import {
    commitAndSync,
    startTripScenario,
    toPacificTime,
    trip,
} from '../../test/support/tripScenario';
import type { Reservation } from '../domain/reservation';
import { selectMovedBookings, selectNextBooking } from './bookingWindows.selectors';

const zionTrip = buildTrip({ parkId: 'zion', startDate: '2027-10-02', endDate: '2027-10-05' });
const typedBooking = buildReservation(zionTrip, {
    name: 'Ferry',
    opensAt: toPacificTime('2027-03-13T08:00'),
});

async function startWithReservations(reservations: Reservation[], now?: string) {
    const { store } = await startTripScenario({
        records: { trips: [trip, zionTrip], reservations },
        now,
    });
    return store;
}

describe('selectMovedBookings', () => {
    const movedTrip = { ...trip, startDate: '2027-08-20', endDate: '2027-08-22' };

    test('returns a computed reservation with its new window', async () => {
        const store = await startWithReservations([buildComputedBooking(UPPER_PINES, trip)]);
        expect(selectMovedBookings(store.getState(), movedTrip)).toMatchObject([
            { opensOn: '2027-04-15' },
        ]);
    });

    test('omits a reservation that stays the same', async () => {
        const store = await startWithReservations([buildComputedBooking(UPPER_PINES, trip)]);
        expect(selectMovedBookings(store.getState(), { ...trip, endDate: '2027-07-22' })).toEqual(
            [],
        );
    });

    test('omits a typed booking-opens time', async () => {
        const store = await startWithReservations([{ ...typedBooking, tripId: trip.id }]);
        expect(selectMovedBookings(store.getState(), movedTrip)).toEqual([]);
    });

    test('omits a reservation whose rule is not in the catalog', async () => {
        const store = await startWithReservations([
            buildComputedBooking(UPPER_PINES, trip, { bookingRuleId: 'removed-rule' }),
        ]);
        expect(selectMovedBookings(store.getState(), movedTrip)).toEqual([]);
    });
});

describe('selectNextBooking', () => {
    async function getNextName(reservations: Reservation[], now?: string) {
        return selectNextBooking((await startWithReservations(reservations, now)).getState())?.name;
    }

    test('returns the booking most in demand among those that open next', async () => {
        expect(await getNextName([])).toBe('Upper Pines Campground');
    });

    test('continues with another trip once that booking has opened', async () => {
        expect(await getNextName([], '2027-03-15T14:00:00Z')).toBe('Watchman Campground');
    });

    test('prefers a booking with a reminder among those that open together', async () => {
        expect(await getNextName([buildComputedBooking('yose-wawona-campground', trip)])).toBe(
            'Wawona Campground',
        );
    });

    test('includes a typed booking-opens time', async () => {
        expect(await getNextName([typedBooking])).toBe('Ferry');
    });

    test('skips the campgrounds of a trip that has a confirmed campsite', async () => {
        expect(
            await getNextName([buildComputedBooking(UPPER_PINES, trip, { confirmation: 'A1' })]),
        ).toBe('Watchman Campground');
    });

    test('returns nothing after the last trip', async () => {
        expect(await getNextName([], '2027-11-01T00:00:00Z')).toBeUndefined();
    });

    test('returns the same object after a save in another trip', async () => {
        const store = await startWithReservations([buildReservation(trip)]);
        const nextBooking = selectNextBooking(store.getState());
        await commitAndSync(store, { reservations: [buildReservation(zionTrip)] });
        expect(selectNextBooking(store.getState())).toBe(nextBooking);
    });

    test('makes fewer time zone lookups than there are trips', async () => {
        const { store } = await startTripScenario({ records: generateUserData(200, 1) });
        const offsetSpy = jest.spyOn(IANAZone.prototype, 'offset');
        selectNextBooking(store.getState());
        expect(offsetSpy.mock.calls.length).toBeLessThan(200);
        offsetSpy.mockRestore();
    });
});
