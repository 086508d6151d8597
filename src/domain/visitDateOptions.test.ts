import {
    findNearestDecade,
    isFutureDate,
    listDecades,
    listMonthDays,
    truncateDate,
} from './visitDateOptions';

const TODAY = '2027-03-12';

test.each(['2027', '2027-03', TODAY])('does not treat %s as a future date', (date) => {
    expect(isFutureDate(date, TODAY)).toBe(false);
});

test.each(['2028', '2027-04', '2027-03-13'])('treats %s as a future date', (date) => {
    expect(isFutureDate(date, TODAY)).toBe(true);
});

test('lists the decades from 1930 to the current one', () => {
    expect(listDecades('2030-01-01')).toEqual([
        1930, 1940, 1950, 1960, 1970, 1980, 1990, 2000, 2010, 2020, 2030,
    ]);
});

test.each([
    ['1974-07', 1970],
    ['1912', 1930],
    ['2099', 2020],
])('opens %s in the decade of %i', (date, expectedDecade) => {
    expect(findNearestDecade(date, TODAY)).toBe(expectedDecade);
});

test.each([
    ['1932-02', '1932-02-29'],
    ['1933-02', '1933-02-28'],
    ['2026-12', '2026-12-31'],
])('ends the days of %s on %s', (month, expectedDate) => {
    expect(listMonthDays(month).at(-1)).toBe(expectedDate);
});

test('truncates a day to its month', () => {
    expect(truncateDate('1974-07-18', 'month')).toBe('1974-07');
});

test('returns no month for a year', () => {
    expect(truncateDate('1974', 'month')).toBeNull();
});
