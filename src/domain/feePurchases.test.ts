import fc from 'fast-check';
import { dateArbitrary } from '../../test/support/bookings';
import { addDays } from './dates';
import { planPurchases, sumPurchases, type PurchaseRate } from './feePurchases';

const RUN_OPTIONS = { seed: 20280229, numRuns: 300 };

const datesArbitrary = fc
    .tuple(dateArbitrary, fc.uniqueArray(fc.nat(20), { maxLength: 7 }))
    .map(([startDate, offsets]) => offsets.map((offset) => addDays(startDate, offset)).sort());
const ratesArbitrary = fc.array(
    fc.record({ usd: fc.integer({ min: 1, max: 40 }), validDays: fc.constantFrom(1, 3, 7) }),
    { minLength: 1, maxLength: 3 },
);

/** Tries every combination of rates. */
function findMinimumUsd(dates: string[], rates: PurchaseRate[]): number {
    const [firstDate] = dates;
    if (!firstDate) {
        return 0;
    }
    return Math.min(
        ...rates.map(({ usd, validDays }) => {
            const uncoveredDates = dates.filter((date) => date >= addDays(firstDate, validDays));
            return usd + findMinimumUsd(uncoveredDates, rates);
        }),
    );
}

test('the purchases cover every date', () => {
    fc.assert(
        fc.property(datesArbitrary, ratesArbitrary, (dates, rates) => {
            const coveredDates = planPurchases(dates, rates).flatMap(({ date, rate }) =>
                Array.from({ length: rate.validDays }, (_, index) => addDays(date, index)),
            );
            expect(coveredDates).toEqual(expect.arrayContaining(dates));
        }),
        RUN_OPTIONS,
    );
});

test('no combination of rates is cheaper', () => {
    fc.assert(
        fc.property(datesArbitrary, ratesArbitrary, (dates, rates) => {
            expect(sumPurchases(planPurchases(dates, rates))).toBe(findMinimumUsd(dates, rates));
        }),
        RUN_OPTIONS,
    );
});
