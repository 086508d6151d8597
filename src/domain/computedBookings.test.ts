import fc from 'fast-check';
import * as v from 'valibot';
import {
    buildComputedBooking,
    dateArbitrary,
    getOpening,
    HALF_DOME,
    UPPER_PINES,
} from '../../test/support/bookings';
import { buildTrip } from '../../test/support/builders';
import { BOOKING_RULES, listBookableRules } from '../catalog/bookingRules';
import { getPark } from '../catalog/parks';
import { listDayOpenings } from './bookingOpenings';
import { canRemind, isPausedBooking, realignBooking, recomputeBooking } from './computedBookings';
import { addDays } from './dates';
import { reservationSchema, type Reservation } from './reservation';
import type { Trip } from './trip';

const yosemiteTrip = buildTrip();

const buildParkTrip = (parkId: string, startDate: string) =>
    buildTrip({ parkId, startDate, endDate: addDays(startDate, 3) });

const recomputeForTrip = (reservation: Reservation, trip: Trip) =>
    recomputeBooking(
        reservation,
        trip,
        listBookableRules(trip.parkId),
        getPark(trip.parkId).timeZone,
    );

describe('recomputeBooking', () => {
    test('moves the opening time with the trip', () => {
        const booking = buildComputedBooking(UPPER_PINES, yosemiteTrip);
        expect(
            recomputeForTrip(booking, buildParkTrip('yose', '2027-08-20')).opensAt?.dateTime,
        ).toBe('2027-04-15T07:00');
    });

    test('moves a booking to the last day of a shortened trip', () => {
        const booking = buildComputedBooking(HALF_DOME, yosemiteTrip, {
            dayIndex: 4,
            releaseId: 'daily-lottery',
        });
        expect(recomputeForTrip(booking, { ...yosemiteTrip, endDate: '2027-07-18' })).toMatchObject(
            { tripDayIndex: 1, opensOn: '2027-07-16' },
        );
    });

    test('moves a booking from a day out of season to the first day in season', () => {
        const booking = buildComputedBooking(
            'acad-cadillac-summit-road',
            buildParkTrip('acad', '2027-07-01'),
        );
        expect(recomputeForTrip(booking, buildParkTrip('acad', '2027-05-18')).tripDayIndex).toBe(2);
    });

    test.each([
        ['zion-angels-landing', 'lottery-jun', 'lottery-sep', '2027-07-01', '2027-10-01'],
        ['zion-the-subway', 'sale-jul', 'sale-oct', '2027-07-01', '2027-10-01'],
        ['acad-blackwoods-campground', 'sale', 'monthly', '2027-05-20', '2027-08-01'],
        [
            'glac-logan-pass-shuttle',
            'rolling-2026-second',
            'rolling-2027-second',
            '2026-08-01',
            '2027-08-01',
        ],
        ['yell-backcountry-permit', 'lottery', 'sale-nov', '2027-07-01', '2027-12-01'],
    ])(
        'replaces the release of %s: %s with %s',
        (ruleId, releaseId, expectedId, oldDate, newDate) => {
            const parkId = ruleId.slice(0, 4);
            const booking = buildComputedBooking(ruleId, buildParkTrip(parkId, oldDate), {
                releaseId,
            });
            expect(recomputeForTrip(booking, buildParkTrip(parkId, newDate)).releaseId).toBe(
                expectedId,
            );
        },
    );

    test.each([
        ['another park', buildParkTrip('zion', '2027-07-17')],
        ['dates out of season', buildParkTrip('yose', '2027-12-01')],
    ])('pauses a booking when the trip moves to %s', (_description, movedTrip) => {
        const booking = buildComputedBooking(HALF_DOME, yosemiteTrip);
        expect(isPausedBooking(recomputeForTrip(booking, movedTrip))).toBe(true);
    });

    test('restores a paused booking when the trip moves back', () => {
        const booking = buildComputedBooking(HALF_DOME, yosemiteTrip, { dayIndex: 2 });
        const pausedBooking = recomputeForTrip(booking, { ...yosemiteTrip, parkId: 'zion' });
        expect(recomputeForTrip(pausedBooking, yosemiteTrip)).toEqual(booking);
    });

    test('yields a valid record that keeps the user input, for any rule and move', () => {
        const userInput = {
            name: 'Our site',
            notes: 'Near the river',
            confirmation: 'A1',
            at: { dateTime: '2027-07-17T16:00', timeZone: 'America/Denver' },
            reminderOffsetsMin: [120],
        } satisfies Partial<Reservation>;
        fc.assert(
            fc.property(
                fc.constantFrom(...BOOKING_RULES),
                dateArbitrary,
                dateArbitrary,
                (rule, oldDate, newDate) => {
                    const trip = buildParkTrip(rule.parkId, oldDate);
                    fc.pre(listDayOpenings(rule, trip, 0).length > 0);
                    const booking = buildComputedBooking(rule.id, trip, userInput);
                    const movedBooking = recomputeForTrip(
                        booking,
                        buildParkTrip(rule.parkId, newDate),
                    );
                    expect(v.parse(reservationSchema, movedBooking)).toMatchObject(userInput);
                },
            ),
            { seed: 20270717, numRuns: 500 },
        );
    });
});

describe('recomputeBooking for a confirmed booking', () => {
    const booking = buildComputedBooking(HALF_DOME, yosemiteTrip, {
        dayIndex: 1,
        confirmation: 'A1',
    });
    const augustTrip = buildParkTrip('yose', '2027-08-20');

    test('keeps its calendar date within the trip', () => {
        expect(recomputeForTrip(booking, buildParkTrip('yose', '2027-07-15')).tripDayIndex).toBe(3);
    });

    test.each([
        ['other dates', augustTrip],
        ['another park', buildParkTrip('zion', '2027-07-17')],
    ])(
        'keeps arrivalDate but no trip day or window after a move to %s',
        (_description, movedTrip) => {
            expect(recomputeForTrip(booking, movedTrip)).toMatchObject({
                arrivalDate: '2027-07-18',
                tripDayIndex: null,
                opensOn: null,
            });
        },
    );

    test('restores it when the trip moves back', () => {
        expect(recomputeForTrip(recomputeForTrip(booking, augustTrip), yosemiteTrip)).toEqual(
            booking,
        );
    });

    test('follows the trip again once its code is cleared', () => {
        const clearedBooking = { ...recomputeForTrip(booking, augustTrip), confirmation: '' };
        expect(recomputeForTrip(clearedBooking, augustTrip).arrivalDate).toBe('2027-08-20');
    });
});

describe('realignBooking', () => {
    const booking = buildComputedBooking(HALF_DOME, yosemiteTrip, { dayIndex: 2 });

    test.each([
        ['keeps the trip day when both dates move', '2027-07-18', '2027-07-22', 2],
        ['keeps the calendar date when only startDate moves', '2027-07-18', '2027-07-21', 1],
        ['uses the first day when its day is cut off', '2027-07-20', '2027-07-21', 0],
    ])('%s', (_description, startDate, endDate, expectedIndex) => {
        expect(realignBooking(booking, yosemiteTrip, { startDate, endDate }).tripDayIndex).toBe(
            expectedIndex,
        );
    });
});

describe('canRemind', () => {
    test.each([
        ['a sale that opens in a minute', UPPER_PINES, '2027-03-15T13:59:00Z', true],
        ['a sale that is open', UPPER_PINES, '2027-03-15T14:00:00Z', false],
        ['an open lottery', HALF_DOME, '2027-03-15T14:00:00Z', true],
        ['a lottery on its last day', HALF_DOME, '2027-03-31T14:00:00Z', false],
    ])('for %s', (_description, ruleId, now, expectedResult) => {
        expect(canRemind(getOpening(ruleId, yosemiteTrip), Date.parse(now), 'Europe/Berlin')).toBe(
            expectedResult,
        );
    });
});
