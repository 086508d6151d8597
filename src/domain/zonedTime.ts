import { DateTime, IANAZone } from 'luxon';
import { MS_PER_DAY, MS_PER_MINUTE, toInstant, type LocalDate, type LocalTime } from './dates';

export interface ZonedTime {
    /** `YYYY-MM-DDTHH:mm`. */
    readonly dateTime: string;
    /** An IANA name. */
    readonly timeZone: string;
}

// A conversion makes several Intl calls, which are slow in Hermes, and sorting repeats them.
const epochMsCache = new WeakMap<ZonedTime, number>();

export function createZonedTime(date: LocalDate, time: LocalTime, timeZone: string): ZonedTime {
    return { dateTime: `${date}T${time}`, timeZone };
}

export function getLocalDate(time: ZonedTime): LocalDate {
    return time.dateTime.slice(0, 10);
}

export function getLocalTime(time: ZonedTime): LocalTime {
    return time.dateTime.slice(11);
}

export function isTimeZone(name: string): boolean {
    return IANAZone.create(name).isValid;
}

export function getUtcOffsetMin(timeZone: string, epochMs: number): number {
    return IANAZone.create(timeZone).offset(epochMs);
}

/** A time that a daylight-saving change skips resolves to the same time one hour later. */
export function toEpochMs(time: ZonedTime): number {
    let epochMs = epochMsCache.get(time);
    if (epochMs === undefined) {
        epochMs = DateTime.fromISO(time.dateTime, { zone: time.timeZone }).toMillis();
        epochMsCache.set(time, epochMs);
    }
    return epochMs;
}

export function toZonedTime(epochMs: number, timeZone: string): ZonedTime {
    const wallClockMs = epochMs + getUtcOffsetMin(timeZone, epochMs) * MS_PER_MINUTE;
    return { dateTime: toInstant(wallClockMs).slice(0, 16), timeZone };
}

export function convertToZone(time: ZonedTime, timeZone: string): ZonedTime {
    return toZonedTime(toEpochMs(time), timeZone);
}

export function getDateInZone(time: ZonedTime, timeZone: string): LocalDate {
    return getLocalDate(time.timeZone === timeZone ? time : convertToZone(time, timeZone));
}

/** Returns whether `timeZone` has the UTC offset of `time` at that instant. */
export function hasSameOffset(time: ZonedTime, timeZone: string): boolean {
    if (time.timeZone === timeZone) {
        return true;
    }
    const epochMs = toEpochMs(time);
    return getUtcOffsetMin(time.timeZone, epochMs) === getUtcOffsetMin(timeZone, epochMs);
}

// `toEpochMs` is slow in Hermes. A UTC offset is less than a day, so the following functions call
// it only when wall-clock times are too close to decide.

export function hasPassed(time: ZonedTime, nowMs: number): boolean {
    const differenceMs = toWallClockMs(time) - nowMs;
    return Math.abs(differenceMs) > MS_PER_DAY ? differenceMs < 0 : toEpochMs(time) <= nowMs;
}

export function compareZonedTimes(first: ZonedTime, second: ZonedTime): number {
    const differenceMs = toWallClockMs(first) - toWallClockMs(second);
    const canCompareWallClocks =
        first.timeZone === second.timeZone || Math.abs(differenceMs) > 2 * MS_PER_DAY;
    return canCompareWallClocks ? differenceMs : toEpochMs(first) - toEpochMs(second);
}

/** Returns the epoch milliseconds that `time` would have in UTC. */
export function toWallClockMs(time: ZonedTime): number {
    return Date.parse(`${time.dateTime}:00Z`);
}
