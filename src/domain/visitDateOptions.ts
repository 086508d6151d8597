import {
    getFirstDate,
    getYear,
    isLocalDate,
    MONTHS,
    type LocalDate,
    type PartialDate,
} from './dates';

export const DATE_PRECISIONS = ['year', 'month', 'day'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

const FIRST_DECADE = 1930;
const YEARS_PER_DECADE = 10;
const MAX_DAYS_PER_MONTH = 31;
const DATE_LENGTHS = { year: 4, month: 7, day: 10 };

/** A year or month is in the future only when its first day is. */
export function isFutureDate(date: PartialDate, today: LocalDate): boolean {
    return getFirstDate(date) > today;
}

/** Returns `null` when `date` is less precise than `precision`. */
export function truncateDate(
    date: PartialDate | null,
    precision: DatePrecision,
): PartialDate | null {
    const length = DATE_LENGTHS[precision];
    return date !== null && date.length >= length ? date.slice(0, length) : null;
}

/** Returns the first year of each selectable decade, earliest first. */
export function listDecades(today: LocalDate): number[] {
    const decadeCount = (getDecade(today) - FIRST_DECADE) / YEARS_PER_DECADE + 1;
    return Array.from(
        { length: decadeCount },
        (_, index) => FIRST_DECADE + index * YEARS_PER_DECADE,
    );
}

/** Returns the selectable decade nearest to `date`. An imported date can lie outside them. */
export function findNearestDecade(date: PartialDate, today: LocalDate): number {
    return Math.max(FIRST_DECADE, Math.min(getDecade(date), getDecade(today)));
}

export function listDecadeYears(decade: number): PartialDate[] {
    return Array.from({ length: YEARS_PER_DECADE }, (_, index) => String(decade + index));
}

export function listYearMonths(year: PartialDate): PartialDate[] {
    return MONTHS.map((month) => appendDatePart(year, month));
}

export function listMonthDays(month: PartialDate): LocalDate[] {
    return Array.from({ length: MAX_DAYS_PER_MONTH }, (_, index) =>
        appendDatePart(month, index + 1),
    ).filter(isLocalDate);
}

function getDecade(date: PartialDate): number {
    return Math.floor(getYear(date) / YEARS_PER_DECADE) * YEARS_PER_DECADE;
}

function appendDatePart(date: PartialDate, part: number): PartialDate {
    return `${date}-${String(part).padStart(2, '0')}`;
}
