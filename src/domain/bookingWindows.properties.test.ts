import fc from 'fast-check';
import { DateTime } from 'luxon';
import { dateArbitrary, UPPER_PINES } from '../../test/support/bookings';
import { BOOKING_RULES, getBookingRule } from '../catalog/bookingRules';
import type { BookingRelease } from './bookingRule';
import { getBookingWindows } from './bookingWindows';
import { addDays } from './dates';
import { toEpochMs } from './zonedTime';

const RUN_OPTIONS = { seed: 20270315, numRuns: 1000 };
const monthCountArbitrary = fc.integer({ min: 1, max: 15 });

const parseDate = (date: string) => DateTime.fromISO(date, { zone: 'utc' });

/** Returns the window of a standing release at 07:00 Pacific time that has `fields`. */
function getWindow(fields: Partial<BookingRelease>, arrivalDate: string) {
    const rule = getBookingRule(UPPER_PINES);
    const releases = [{ ...rule.releases[0]!, ...fields }];
    return getBookingWindows({ ...rule, releases }, arrivalDate)[0]!;
}

test('a rolling release opens exactly `daysAhead` calendar days before the arrival', () => {
    fc.assert(
        fc.property(dateArbitrary, fc.nat(366), (arrivalDate, daysAhead) => {
            const { opensOn } = getWindow({ kind: 'rolling', daysAhead }, arrivalDate);
            expect(parseDate(opensOn).plus({ days: daysAhead }).toISODate()).toBe(arrivalDate);
        }),
        RUN_OPTIONS,
    );
});

test('a rolling release subtracts and clamps `monthsAhead` as luxon does', () => {
    fc.assert(
        fc.property(dateArbitrary, monthCountArbitrary, (arrivalDate, monthsAhead) => {
            const { opensOn } = getWindow({ kind: 'rolling', monthsAhead }, arrivalDate);
            expect(opensOn).toBe(parseDate(arrivalDate).minus({ months: monthsAhead }).toISODate());
        }),
        RUN_OPTIONS,
    );
});

test('a monthly block contains the arrival date', () => {
    const dayArbitrary = fc.integer({ min: 1, max: 28 });
    const fieldsArbitrary = fc.record({
        monthsAhead: monthCountArbitrary,
        dayOfMonth: dayArbitrary,
        blockStartDay: dayArbitrary,
    });
    fc.assert(
        fc.property(dateArbitrary, fieldsArbitrary, (arrivalDate, fields) => {
            const blockStart = parseDate(getWindow(fields, arrivalDate).opensOn)
                .plus({ months: fields.monthsAhead })
                .set({ day: fields.blockStartDay });
            const arrival = parseDate(arrivalDate);
            expect(blockStart <= arrival && arrival < blockStart.plus({ months: 1 })).toBe(true);
        }),
        RUN_OPTIONS,
    );
});

test('an opening keeps its wall-clock hour across daylight-saving changes', () => {
    const changeDateArbitrary = fc.constantFrom('2027-03-14', '2027-11-07', '2028-03-12');
    fc.assert(
        fc.property(
            changeDateArbitrary,
            fc.nat(3),
            fc.nat(5),
            (changeDate, daysAfter, daysAhead) => {
                const { opensAt } = getWindow(
                    { kind: 'rolling', daysAhead },
                    addDays(changeDate, daysAfter),
                );
                const siteTime = DateTime.fromMillis(toEpochMs(opensAt!), {
                    zone: 'America/Los_Angeles',
                });
                expect(siteTime.toFormat('HH:mm')).toBe('07:00');
            },
        ),
        RUN_OPTIONS,
    );
});

describe('the 200 catalog rules, for every arrival from 2026 to 2028', () => {
    const arrivalDates = Array.from({ length: 1096 }, (_, index) => addDays('2026-01-01', index));
    const results = BOOKING_RULES.flatMap((rule) =>
        arrivalDates.map((date) => ({
            ruleId: rule.id,
            date,
            windows: getBookingWindows(rule, date),
        })),
    );

    test('are all evaluated', () => {
        expect(new Set(results.map(({ ruleId }) => ruleId)).size).toBe(200);
    });

    test('open, then close, no later than the arrival date', () => {
        const violation = results.find(({ date, windows }) =>
            windows.some(
                ({ opensOn, closesOn = opensOn }) => opensOn > closesOn || closesOn > date,
            ),
        );
        expect(violation).toBeUndefined();
    });

    test('list their windows earliest first', () => {
        const violation = results.find(({ windows }) =>
            windows.slice(1).some(({ opensOn }, index) => opensOn < windows[index]!.opensOn),
        );
        expect(violation).toBeUndefined();
    });

    test('open on dates that exist', () => {
        const dates = new Set(
            results.flatMap(({ windows }) => windows.map(({ opensOn }) => opensOn)),
        );
        expect([...dates].filter((date) => !parseDate(date).isValid)).toEqual([]);
    });

    test('use every release', () => {
        const usedKeys = new Set(
            results.flatMap(({ ruleId, windows }) =>
                windows.map(({ releaseId }) => `${ruleId}:${releaseId}`),
            ),
        );
        const allKeys = BOOKING_RULES.flatMap((rule) =>
            rule.releases.map(({ id }) => `${rule.id}:${id}`),
        );
        expect(allKeys.filter((key) => !usedKeys.has(key))).toEqual([]);
    });
});
