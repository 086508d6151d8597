import { addDays, isInMonthDayRange, type LocalDate } from './dates';
import type { EntryRate } from './fees';

export type PurchaseRate = Omit<EntryRate, 'kind'>;

export interface FeePurchase {
    date: LocalDate;
    rate: PurchaseRate;
}

/** Returns the cheapest purchases that cover `dates`, which must be ascending. */
export function planPurchases(dates: LocalDate[], rates: PurchaseRate[]): FeePurchase[] {
    // `plans[index]` is the cheapest plan for the dates from `index` on.
    const plans: FeePurchase[][] = [];
    for (const [index, date] of [...dates.entries()].reverse()) {
        const candidatePlans = rates
            .filter(({ season }) => !season || isInMonthDayRange(date, season))
            .map((rate) => {
                const expiryDate = addDays(date, rate.validDays);
                const uncoveredIndex = dates.findIndex((other) => other >= expiryDate);
                return [{ date, rate }, ...(plans[uncoveredIndex] ?? [])];
            });
        plans[index] = candidatePlans.sort(comparePlans)[0] ?? [];
    }
    return plans[0] ?? [];
}

export function sumPurchases(purchases: FeePurchase[]): number {
    return purchases.reduce((totalUsd, { rate }) => totalUsd + rate.usd, 0);
}

function comparePlans(first: FeePurchase[], second: FeePurchase[]): number {
    return sumPurchases(first) - sumPurchases(second) || first.length - second.length;
}
