import { addDays, type LocalDate, type LocalTime } from '../domain/dates';
import type { DayEntry } from '../domain/dayEntries';
import type { Daylight } from '../domain/daylight';
import { estimateHikeDurationMin, MAX_DAY_HIKE_DURATION_MIN } from '../domain/hikeDuration';
import type { Hike } from '../domain/park';
import type { TripDates } from '../domain/trip';
import { getZoneAbbreviation } from '../domain/zoneAbbreviation';
import { createZonedTime } from '../domain/zonedTime';
import { capitalizeFirstLetter } from './capitalization';
import type { Formatter } from './formatter';

/** Captures the word that contains a colon. `\d` would not match Arabic-Indic digits. */
const CLOCK_DIGITS_PATTERN = /\s*(\S+:\S+)\s*/;

/** "Sunday, July 18". */
export function formatDayTitle(date: LocalDate, { formatDate }: Formatter): string {
    return capitalizeFirstLetter(formatDate(date, 'weekdayDayMonthLong'));
}

/** "Park time (PDT)", with the offset that applies at noon. */
export function formatParkTimeZone({ date, timeZone }: Daylight, { t }: Formatter): string {
    const zone = getZoneAbbreviation(createZonedTime(date, '12:00', timeZone));
    return t('days.parkTime', { zone });
}

/** Separates the digits from the day period: ["6:30", "AM"], ["오전", "6:30"] or ["06:30"]. */
export function formatTimeLines(time: LocalTime, { formatTime }: Formatter): string[] {
    return formatTime(time).split(CLOCK_DIGITS_PATTERN).filter(Boolean);
}

/** "14 h 27 min", "2 h" or "45 min". */
export function formatDuration(durationMin: number, { t }: Formatter): string {
    const hours = Math.floor(durationMin / 60);
    const minutes = durationMin % 60;
    if (hours === 0) {
        return t('duration.minutes', { minutes });
    }
    return minutes === 0
        ? t('duration.hours', { hours })
        : t('duration.hoursAndMinutes', { hours, minutes });
}

/** "About 4 h 45 min" or "Several days". */
export function formatHikeDuration(hike: Hike, formatter: Formatter): string {
    const durationMin = estimateHikeDurationMin(hike);
    return durationMin > MAX_DAY_HIKE_DURATION_MIN
        ? formatter.t('duration.severalDays')
        : formatter.t('duration.estimate', { duration: formatDuration(durationMin, formatter) });
}

/** An imported item can have a blank `name`. */
export function formatItemName({ name }: { name: string }, { t }: Formatter): string {
    return name.trim() || t('days.unnamed');
}

/** "Planned: Jul 18, Jul 20", or `null` when no day of `trip` has the outing `catalogId`. */
export function formatPlannedDates(
    catalogId: string,
    trip: TripDates,
    entriesByDay: DayEntry[][],
    { t, formatDate, formatList }: Formatter,
): string | null {
    const dates = entriesByDay.flatMap((entries, dayIndex) =>
        entries.some(({ kind, record }) => kind === 'item' && record.catalogId === catalogId)
            ? [formatDate(addDays(trip.startDate, dayIndex), 'dayMonth')]
            : [],
    );
    return dates.length > 0 ? t('planPicker.planned', { dates: formatList(dates) }) : null;
}
