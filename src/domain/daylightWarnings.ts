import { MS_PER_MINUTE } from './dates';
import type { DayEntry } from './dayEntries';
import type { Daylight } from './daylight';
import { estimateHikeDurationMin } from './hikeDuration';
import { findHike } from './outings';
import type { Hike, Park } from './park';
import { createZonedTime, toEpochMs } from './zonedTime';

const NEAR_SUNSET_MS = 30 * MS_PER_MINUTE;

export type DaylightWarning = 'after_sunset' | 'near_sunset' | 'before_sunrise' | 'polar_night';

/**
 * Returns the warning of each hike among a day's `entries` that has one, by entry id. A hike
 * without a time starts at sunrise or after the entries before it, whichever is later.
 */
export function getDaylightWarnings(
    entries: DayEntry[],
    park: Pick<Park, 'hikes'>,
    daylight: Daylight,
): Map<string, DaylightWarning> {
    const { date, timeZone, sunriseMs } = daylight;
    const warnings = new Map<string, DaylightWarning>();
    let earliestStartMs = sunriseMs ?? toEpochMs(createZonedTime(date, '00:00', timeZone));

    for (const { id, kind, record, time } of entries) {
        const hike = kind === 'item' ? findHike(park, record) : undefined;
        const startMs = time ? toEpochMs(createZonedTime(date, time, timeZone)) : earliestStartMs;
        const endMs = startMs + (hike ? estimateHikeDurationMin(hike) * MS_PER_MINUTE : 0);
        const warning = hike && getIntervalWarning(startMs, endMs, daylight);
        if (warning) {
            warnings.set(id, warning);
        }
        earliestStartMs = Math.max(earliestStartMs, endMs);
    }
    return warnings;
}

/** Returns the last start that causes no warning; `null` if there is none, or no sunset. */
export function getLatestStartMs(hike: Hike, { sunriseMs, sunsetMs }: Daylight): number | null {
    if (sunsetMs === null) {
        return null;
    }
    const startMs = sunsetMs - NEAR_SUNSET_MS - estimateHikeDurationMin(hike) * MS_PER_MINUTE;
    return sunriseMs !== null && startMs < sunriseMs ? null : startMs;
}

function getIntervalWarning(
    startMs: number,
    endMs: number,
    { kind, sunriseMs, sunsetMs }: Daylight,
): DaylightWarning | null {
    if (kind === 'polar_night') {
        return 'polar_night';
    }
    if (sunsetMs !== null && endMs > sunsetMs - NEAR_SUNSET_MS) {
        return endMs > sunsetMs ? 'after_sunset' : 'near_sunset';
    }
    return sunriseMs !== null && startMs < sunriseMs ? 'before_sunrise' : null;
}
