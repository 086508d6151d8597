import { buildComputedBooking, UPPER_PINES } from '../../test/support/bookings';
import { tour, trip } from '../../test/support/tripScenario';
import {
    getTripMismatch,
    listApplicableReservations,
    recomputeReservation,
} from './reservationRules';

const septemberTrip = { ...trip, startDate: '2027-09-17', endDate: '2027-09-21' };
const zionTrip = { ...trip, parkId: 'zion' };
const pendingCampsite = buildComputedBooking(UPPER_PINES, trip);
const confirmedCampsite = { ...pendingCampsite, confirmation: 'A1' };

describe('getTripMismatch', () => {
    test.each([
        ['its own trip', trip, null],
        ['other dates', septemberTrip, 'outsideTrip'],
        ['another park', zionTrip, 'otherPark'],
    ])('for a confirmed campsite and %s', (_description, movedTrip, expected) => {
        const reservation = recomputeReservation(confirmedCampsite, movedTrip);
        expect(getTripMismatch(reservation, movedTrip)).toBe(expected);
    });
});

describe('listApplicableReservations', () => {
    test('omits the reservations that are booked for other dates', () => {
        expect(listApplicableReservations([confirmedCampsite, tour], septemberTrip)).toEqual([]);
    });

    test('keeps a paused booking', () => {
        const pausedCampsite = recomputeReservation(pendingCampsite, zionTrip);
        expect(listApplicableReservations([pausedCampsite], zionTrip)).toEqual([pausedCampsite]);
    });
});
