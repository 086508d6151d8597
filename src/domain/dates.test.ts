import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
    addDays,
    addMonths,
    countDaysBetween,
    getWeekday,
    isInMonthDayRange,
    isLocalDate,
    isPartialDate,
} from './dates';

const dateArbitrary = fc.nat(4000).map((dayCount) => addDays('2023-01-01', dayCount));
const parseWithLuxon = (date: string) => DateTime.fromISO(date, { zone: 'utc' });

test.each(['2027-02-29', '2027-02-30', '2027-13-01', '2027-1-1', ''])(
    '"%s" is not a date',
    (text) => {
        expect(isLocalDate(text)).toBe(false);
    },
);

test.each(['1974', '1974-07', '2028-02-29'])('"%s" is a partial date', (text) => {
    expect(isPartialDate(text)).toBe(true);
});

test('countDaysBetween inverts addDays', () => {
    fc.assert(
        fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
            expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
        }),
        { seed: 1 },
    );
});

test('addMonths agrees with luxon', () => {
    fc.assert(
        fc.property(dateArbitrary, fc.integer({ min: -24, max: 24 }), (date, months) => {
            expect(addMonths(date, months)).toBe(parseWithLuxon(date).plus({ months }).toISODate());
        }),
        { seed: 1, numRuns: 2000 },
    );
});

test('Sunday is weekday 7', () => {
    expect(getWeekday('2027-07-18')).toBe(7);
});

test.each([
    ['2027-01-15', true],
    ['2027-04-30', true],
    ['2027-05-01', false],
])('%s in a range across the new year is %s', (date, expected) => {
    expect(isInMonthDayRange(date, { from: '11-01', to: '04-30' })).toBe(expected);
});
