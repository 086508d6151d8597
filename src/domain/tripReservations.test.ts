import { buildReservation } from '../../test/support/builders';
import { cabin, toPacificTime, tour, trip } from '../../test/support/tripScenario';
import {
    getBookingUrl,
    getBookingDate,
    isOutsideTripDates,
    sortReservations,
} from './tripReservations';

const PARK_TIME_ZONE = 'America/Los_Angeles';
const pendingBooking = buildReservation(trip, { opensOn: '2027-07-19', tripDayIndex: 3 });

describe('sortReservations', () => {
    test('lists pending bookings, then timed reservations, then the rest', () => {
        const untimed = buildReservation(trip);
        const sorted = sortReservations([untimed, tour, cabin, pendingBooking]);
        expect(sorted).toEqual([pendingBooking, cabin, tour, untimed]);
    });

    test('compares times in different zones as instants', () => {
        const flight = buildReservation(trip, {
            at: { dateTime: '2027-07-17T18:00', timeZone: 'Europe/Berlin' },
        });
        expect(sortReservations([cabin, flight])).toEqual([flight, cabin]);
    });

    test('lists the pinned reservation first', () => {
        expect(sortReservations([pendingBooking, cabin, tour], tour.id)[0]).toBe(tour);
    });
});

describe('isOutsideTripDates', () => {
    test.each([
        ['2027-07-16T23:59', true],
        ['2027-07-17T00:00', false],
        ['2027-07-21T23:59', false],
        ['2027-07-22T00:00', true],
    ])('for %s returns %s', (dateTime, expected) => {
        const at = toPacificTime(dateTime);
        expect(isOutsideTripDates({ at }, trip, PARK_TIME_ZONE)).toBe(expected);
    });

    test('compares the date in the zone of the park', () => {
        const at = { dateTime: '2027-07-22T01:00', timeZone: 'America/New_York' };
        expect(isOutsideTripDates({ at }, trip, PARK_TIME_ZONE)).toBe(false);
    });
});

describe('getBookingDate', () => {
    test('returns the trip day of a pending booking', () => {
        expect(getBookingDate(pendingBooking, trip)).toBe('2027-07-20');
    });

    test('returns the arrivalDate of a confirmed booking', () => {
        const booking = { ...pendingBooking, confirmation: 'HD-1', arrivalDate: '2027-06-01' };
        expect(getBookingDate(booking, trip)).toBe('2027-06-01');
    });
});

describe('getBookingUrl without a stored url', () => {
    const park = { reserveUrl: 'https://example.com/park' };

    test('returns the reservation page of the park for a tour', () => {
        expect(getBookingUrl(tour, park)).toBe(park.reserveUrl);
    });

    test('returns null for lodging', () => {
        expect(getBookingUrl(cabin, park)).toBeNull();
    });
});
