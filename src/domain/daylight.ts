import { getTimes } from 'suncalc';
import { MS_PER_DAY, MS_PER_MINUTE, type LocalDate } from './dates';
import type { Park } from './park';
import { createZonedTime, toEpochMs } from './zonedTime';

export type ParkLocation = Pick<Park, 'lat' | 'lon' | 'timeZone'>;

/** The daylight around the noon of `date`. Instants are rounded to the minute. */
export interface Daylight {
    date: LocalDate;
    timeZone: string;
    kind: 'regular' | 'polar_day' | 'polar_night';
    /** Also `null` on the regular day that ends a period of polar day. */
    sunriseMs: number | null;
    /** Can be after midnight. Also `null` on the regular day that starts a period of polar day. */
    sunsetMs: number | null;
    durationMin: number;
}

export function getDaylight({ lat, lon, timeZone }: ParkLocation, date: LocalDate): Daylight {
    // Without `utcOffset`, suncalc returns the solar day that contains the instant. Its sunset
    // follows its sunrise; a civil day in Alaska can start with the previous evening's sunset.
    const noonMs = toEpochMs(createZonedTime(date, '12:00', timeZone));
    const times = getTimes(new Date(noonMs), lat, lon);
    const sunriseMs = times.sunrise && roundToMinute(times.sunrise);
    const sunsetMs = times.sunset && roundToMinute(times.sunset);
    const events = { date, timeZone, sunriseMs, sunsetMs };
    if (times.alwaysDown) {
        return { ...events, kind: 'polar_night', durationMin: 0 };
    }

    const solarNoonMs = roundToMinute(times.solarNoon);
    const startMs = sunriseMs ?? solarNoonMs - MS_PER_DAY / 2;
    const endMs = sunsetMs ?? solarNoonMs + MS_PER_DAY / 2;
    return {
        ...events,
        kind: times.alwaysUp ? 'polar_day' : 'regular',
        durationMin: (endMs - startMs) / MS_PER_MINUTE,
    };
}

/** Returns 0 at sunrise, 1 at sunset, and `null` outside that interval or without either. */
export function getDaylightProgress(daylight: Daylight, nowMs: number): number | null {
    const { sunriseMs, sunsetMs } = daylight;
    if (sunriseMs === null || sunsetMs === null || nowMs < sunriseMs || nowMs > sunsetMs) {
        return null;
    }
    return (nowMs - sunriseMs) / (sunsetMs - sunriseMs);
}

/** Returns epoch milliseconds. */
export function roundToMinute(instant: Date): number {
    return Math.round(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
}
