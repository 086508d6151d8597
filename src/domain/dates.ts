/** `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** `HH:mm`. */
export type LocalTime = string;
/** `MM-DD`. */
export type MonthDay = string;
/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export type PartialDate = string;
/** ISO 8601 in UTC with milliseconds. String order is chronological order. */
export type Instant = string;

/** Both ends are included. The range crosses the new year when `from` is after `to`. */
export interface MonthDayRange {
    from: MonthDay;
    to: MonthDay;
}

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
/** A year in which every `MonthDay` exists. */
export const LEAP_YEAR = 2000;

// `toISOString` is slow, and fees, booking windows and backups repeat the same few dates.
const dateCache = new Map<number, LocalDate>();

export function isLocalDate(text: string): boolean {
    const epochMs = /^\d{4}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
    // Date.parse rolls 30 February over into March, so compare the round trip.
    return !Number.isNaN(epochMs) && toUtcDate(epochMs) === text;
}

export function isPartialDate(text: string): boolean {
    return /^\d{4}(-\d{2}){0,2}$/.test(text) && isLocalDate(getFirstDate(text));
}

/** Returns the first day of the year, month or day that `date` names. */
export function getFirstDate(date: PartialDate): LocalDate {
    return `${date}-01-01`.slice(0, 10);
}

export function getYear(date: PartialDate): number {
    return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonth(date: LocalDate): number {
    return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
    return Number(date.slice(8, 10));
}

/** Returns 1 for Monday and 7 for Sunday. */
export function getWeekday(date: LocalDate): number {
    return new Date(Date.parse(date)).getUTCDay() || 7;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return toUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Clamps the day to the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
    const monthIndex = getMonth(date) - 1 + monthCount;
    const sameDayMs = Date.UTC(getYear(date), monthIndex, getDayOfMonth(date));
    const lastDayMs = Date.UTC(getYear(date), monthIndex + 1, 0);
    return toUtcDate(Math.min(sameDayMs, lastDayMs));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
    return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function isInMonthDayRange(date: LocalDate, { from, to }: MonthDayRange): boolean {
    const monthDay = date.slice(5);
    return from <= to ? monthDay >= from && monthDay <= to : monthDay >= from || monthDay <= to;
}

export function toInstant(epochMs: number): Instant {
    return new Date(epochMs).toISOString();
}

/** Orders ISO dates, times or instants chronologically. */
export function compareIsoStrings(first: string, second: string): number {
    return Number(first > second) - Number(first < second);
}

function toUtcDate(midnightMs: number): LocalDate {
    let date = dateCache.get(midnightMs);
    if (date === undefined) {
        date = toInstant(midnightMs).slice(0, 10);
        dateCache.set(midnightMs, date);
    }
    return date;
}
