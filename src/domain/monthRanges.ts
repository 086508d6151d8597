import { MONTHS } from './dates';

interface MonthRange {
    first: number;
    /** Less than `first` when the range crosses the new year. */
    last: number;
}

export function groupConsecutiveMonths(months: number[]): MonthRange[] {
    if (months.length === MONTHS.length) {
        return [{ first: 1, last: 12 }];
    }
    const continuedMonths = months.map(getNextMonth);
    return MONTHS.filter((month) => months.includes(month) && !continuedMonths.includes(month)).map(
        (first) => {
            let last = first;
            while (months.includes(getNextMonth(last))) {
                last = getNextMonth(last);
            }
            return { first, last };
        },
    );
}

function getNextMonth(month: number): number {
    return (month % 12) + 1;
}
