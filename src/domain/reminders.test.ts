import fc from 'fast-check';
import { buildReservation, buildTrip } from '../../test/support/builders';
import { MS_PER_MINUTE, toInstant } from './dates';
import { BOOKING_OFFSETS_MIN } from './reminderOffsets';
import { getReservationId, isAwaitingDelivery, planReminders } from './reminders';
import type { Reservation } from './reservation';

const NOW_MS = Date.parse('2027-03-12T18:00:00Z');
const PACIFIC = 'America/Los_Angeles';
const trip = buildTrip();

const toPacificTime = (dateTime: string) => ({ dateTime, timeZone: PACIFIC });

/** Returns "kind YYYY-MM-DDTHH:mm", in UTC, for each reminder. */
function listTriggers(fields: Partial<Reservation>, deviceTimeZone = PACIFIC) {
    return planReminders([buildReservation(trip, fields)], NOW_MS, deviceTimeZone).map(
        ({ kind, fireAtMs }) => `${kind} ${toInstant(fireAtMs).slice(0, 16)}`,
    );
}

describe('planReminders', () => {
    const at = toPacificTime('2027-07-18T14:00');
    const opensAt = toPacificTime('2027-03-15T07:00');

    test('reminds 2 hours before a same-day lottery closes', () => {
        const closesAt = toPacificTime('2027-03-15T16:00');
        expect(listTriggers({ opensAt, closesAt, reminderOffsetsMin: [0] })).toEqual([
            'opens 2027-03-15T14:00',
            'closes 2027-03-15T21:00',
        ]);
    });

    test('applies each offset to both times, earliest first', () => {
        expect(listTriggers({ at, opensAt, reminderOffsetsMin: [0, 120] })).toEqual([
            'opens 2027-03-15T12:00',
            'opens 2027-03-15T14:00',
            'starts 2027-07-18T19:00',
            'starts 2027-07-18T21:00',
        ]);
    });

    test('skips a reminder whose trigger is in the past', () => {
        expect(listTriggers({ opensAt, reminderOffsetsMin: [10080, 0] })).toEqual([
            'opens 2027-03-15T14:00',
        ]);
    });

    test('keeps a reminder that is one minute ahead in a zone far behind UTC', () => {
        const samoaTime = { dateTime: '2027-03-12T07:01', timeZone: 'Pacific/Pago_Pago' };

        expect(listTriggers({ at: samoaTime, reminderOffsetsMin: [0] })).toEqual([
            'starts 2027-03-12T18:01',
        ]);
    });

    test('plans the same instants in every device zone', () => {
        expect(listTriggers({ opensAt, reminderOffsetsMin: [0] }, 'Europe/Berlin')).toEqual([
            'opens 2027-03-15T14:00',
        ]);
    });

    test('stops booking reminders once a confirmation code is entered', () => {
        const booking = { at, opensAt, closesOn: '2027-03-31', confirmation: 'A1' };

        expect(listTriggers({ ...booking, reminderOffsetsMin: [0] })).toEqual([
            'starts 2027-07-18T21:00',
        ]);
    });

    test('plans nothing without offsets', () => {
        expect(listTriggers({ at, opensAt, closesOn: '2027-03-31' })).toEqual([]);
    });

    test('reminds once, at 09:00 device time on the day before, when the hour is unknown', () => {
        expect(
            listTriggers(
                { opensOn: '2027-03-20', reminderOffsetsMin: [1440, 15, 0] },
                'Europe/Berlin',
            ),
        ).toEqual(['opens 2027-03-19T08:00']);
    });

    test('reminds a day before a lottery closes', () => {
        const closesAt = toPacificTime('2027-03-31T12:00');

        expect(listTriggers({ opensOn: '2027-03-01', closesAt, reminderOffsetsMin: [0] })).toEqual([
            'closes 2027-03-30T19:00',
        ]);
    });

    test('returns the same earliest triggers with maxCount as without it', () => {
        const reservationArbitrary = fc
            .record({
                minuteCount: fc.integer({ min: -2000, max: 8000 }),
                timeZone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', PACIFIC),
                reminderOffsetsMin: fc.subarray([...BOOKING_OFFSETS_MIN]),
            })
            .map(({ minuteCount, timeZone, reminderOffsetsMin }) => {
                const dateTime = toInstant(NOW_MS + minuteCount * MS_PER_MINUTE).slice(0, 16);
                return buildReservation(trip, { at: { dateTime, timeZone }, reminderOffsetsMin });
            });
        const listFireTimes = (reservations: Reservation[], maxCount?: number) =>
            planReminders(reservations, NOW_MS, PACIFIC, maxCount).map(({ fireAtMs }) => fireAtMs);

        fc.assert(
            fc.property(
                fc.array(reservationArbitrary, { minLength: 10 }),
                fc.integer({ min: 1, max: 20 }),
                (reservations, maxCount) => {
                    expect(listFireTimes(reservations, maxCount)).toEqual(
                        listFireTimes(reservations).slice(0, maxCount),
                    );
                },
            ),
            { seed: 63 },
        );
    });
});

describe('a reminder id', () => {
    const reservation = buildReservation(trip, {
        at: toPacificTime('2027-03-13T10:00'),
        reminderOffsetsMin: [0],
    });
    const { id, fireAtMs } = planReminders([reservation], NOW_MS, PACIFIC)[0]!;

    test('identifies its reservation', () => {
        expect(getReservationId(id)).toBe(reservation.id);
    });

    test.each([
        [-1, false],
        [0, true],
        [59, true],
        [60, false],
    ])('%d minutes after its trigger awaits delivery: %s', (minuteCount, expected) => {
        const nowMs = fireAtMs + minuteCount * MS_PER_MINUTE;

        expect(isAwaitingDelivery(id, reservation, nowMs, PACIFIC)).toBe(expected);
    });

    test('does not await delivery after the time was edited', () => {
        const edited = { ...reservation, at: toPacificTime('2027-03-13T09:50') };

        expect(isAwaitingDelivery(id, edited, fireAtMs, PACIFIC)).toBe(false);
    });
});
