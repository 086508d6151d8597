import type { Park } from '../domain/park';
import type { TimeZoneOption } from '../domain/timeZoneOptions';
import { getZoneAbbreviation } from '../domain/zoneAbbreviation';
import {
    convertToZone,
    getLocalDate,
    getLocalTime,
    hasSameOffset,
    type ZonedTime,
} from '../domain/zonedTime';
import type { Formatter } from './formatter';

interface OptionContext {
    /** The wall-clock value that the user entered. */
    dateTime: ZonedTime['dateTime'];
    park: Pick<Park, 'name' | 'timeZone'>;
    deviceTimeZone: string;
}

/**
 * Returns "4:00 AM at Acadia" and its `equivalent`, "1:00 AM your time". The equivalent of a device
 * time is in the park's zone, and is absent when both have the same offset.
 */
export function formatTimeZoneOption(
    option: TimeZoneOption,
    { dateTime, park, deviceTimeZone }: OptionContext,
    { t, formatDate, formatTime }: Formatter,
): { title: string; equivalent?: string } {
    const enteredTime = { dateTime, timeZone: option.timeZone };

    function formatInZone({ kind, timeZone }: TimeZoneOption): string {
        const zonedTime = convertToZone(enteredTime, timeZone);
        const time = formatTime(getLocalTime(zonedTime));
        const text =
            kind === 'other'
                ? t('format.timeWithZone', { time, zone: getZoneAbbreviation(zonedTime) })
                : t(`timeZoneChoice.time.${kind}`, { time, park: park.name });
        const date = getLocalDate(zonedTime);
        return date === getLocalDate(enteredTime)
            ? text
            : t('format.dateWithTime', { date: formatDate(date, 'weekdayDayMonth'), time: text });
    }

    const counterpart: TimeZoneOption =
        option.kind === 'device'
            ? { kind: 'park', timeZone: park.timeZone }
            : { kind: 'device', timeZone: deviceTimeZone };
    const isSameTime = hasSameOffset(enteredTime, counterpart.timeZone);
    return {
        title: formatInZone(option),
        equivalent: isSameTime ? undefined : formatInZone(counterpart),
    };
}
