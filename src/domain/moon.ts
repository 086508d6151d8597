import { getMoonIllumination, getMoonTimes } from 'suncalc';
import { addDays, compareIsoStrings, MS_PER_DAY, type LocalDate, type LocalTime } from './dates';
import { roundToMinute, type ParkLocation } from './daylight';
import {
    createZonedTime,
    getLocalDate,
    getLocalTime,
    getUtcOffsetMin,
    toEpochMs,
    toZonedTime,
} from './zonedTime';

type PrincipalPhase = 'new' | 'first_quarter' | 'full' | 'last_quarter';

const FOLLOWING_PHASES = {
    new: 'waxing_crescent',
    first_quarter: 'waxing_gibbous',
    full: 'waning_gibbous',
    last_quarter: 'waning_crescent',
} as const;

export type MoonPhase = PrincipalPhase | (typeof FOLLOWING_PHASES)[PrincipalPhase];

interface MoonEvent {
    kind: 'rise' | 'set';
    time: LocalTime;
}

interface Moon {
    /** A principal phase applies only to the date on which the moon reaches it. */
    phase: MoonPhase;
    /** At noon. */
    illuminatedFraction: number;
    isWaxing: boolean;
    /** Earliest first. About once a month, a date has no moonrise or no moonset. */
    events: MoonEvent[];
}

export function getMoon(location: ParkLocation, date: LocalDate): Moon {
    const startMs = toEpochMs(createZonedTime(date, '00:00', location.timeZone));
    const endMs = toEpochMs(createZonedTime(addDays(date, 1), '00:00', location.timeZone));
    const startPhase = getLatestPrincipalPhase(startMs);
    const endPhase = getLatestPrincipalPhase(endMs);
    const { fraction, waxing } = getMoonIllumination(new Date((startMs + endMs) / 2));
    return {
        phase: startPhase === endPhase ? FOLLOWING_PHASES[startPhase] : endPhase,
        illuminatedFraction: fraction,
        isWaxing: waxing,
        events: listMoonEvents(location, date, endMs),
    };
}

function getLatestPrincipalPhase(epochMs: number): PrincipalPhase {
    const { phase, waxing } = getMoonIllumination(new Date(epochMs));
    if (waxing) {
        return phase < 0.25 ? 'new' : 'first_quarter';
    }
    return phase < 0.75 ? 'full' : 'last_quarter';
}

function listMoonEvents(
    { lat, lon, timeZone }: ParkLocation,
    date: LocalDate,
    endMs: number,
): MoonEvent[] {
    // suncalc scans 24 hours at a fixed offset. The previous scan covers the first hour of a
    // 25-hour day, and an event that rounds up to midnight.
    const offsetMin = getUtcOffsetMin(timeZone, endMs);
    const scans = [endMs - MS_PER_DAY - 1, endMs - 1].map((epochMs) =>
        getMoonTimes(new Date(epochMs), lat, lon, offsetMin),
    );
    const events: MoonEvent[] = [];
    for (const scan of scans) {
        for (const kind of ['rise', 'set'] as const) {
            const instant = scan[kind];
            const zonedTime = instant && toZonedTime(roundToMinute(instant), timeZone);
            if (zonedTime && getLocalDate(zonedTime) === date) {
                events.push({ kind, time: getLocalTime(zonedTime) });
            }
        }
    }
    return events.sort((first, second) => compareIsoStrings(first.time, second.time));
}
