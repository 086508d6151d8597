import { weakMapMemoize } from '@reduxjs/toolkit';
import {
    getFirstDate,
    getYear,
    LEAP_YEAR,
    type LocalDate,
    type LocalTime,
    type MonthDayRange,
    type PartialDate,
} from '../domain/dates';
import { groupConsecutiveMonths } from '../domain/monthRanges';
import { getLocalDate, getLocalTime, hasSameOffset, type ZonedTime } from '../domain/zonedTime';
import { getZoneAbbreviation } from '../domain/zoneAbbreviation';
import { capitalizeFirstLetter } from './capitalization';
import type { FormatterOptions } from './formatter';

const DATE_STYLES = {
    year: { year: 'numeric' },
    monthNarrow: { month: 'narrow' },
    monthShort: { month: 'short' },
    month: { month: 'long' },
    monthYear: { month: 'long', year: 'numeric' },
    day: { day: 'numeric' },
    weekday: { weekday: 'short' },
    dayMonth: { day: 'numeric', month: 'short' },
    dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
    weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
    weekdayDayMonthLong: { weekday: 'long', day: 'numeric', month: 'long' },
    weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
    /** The default style is `dayMonthYear`. */
    formatDate(date: LocalDate, style?: DateStyle): string;
    formatPartialDate(date: PartialDate): string;
    /** "Jul 17 – Jul 21, 2027". `style` `dayMonth` omits the year. */
    formatDateRange(startDate: LocalDate, endDate: LocalDate, style?: DateStyle): string;
    /** "Nov 1 – Apr 30". */
    formatMonthDayRange(range: MonthDayRange): string;
    /** A standalone label, capitalized in every language. `month` is 1 for January. */
    formatMonth(month: number, style?: 'month' | 'monthShort' | 'monthNarrow'): string;
    /** "May–Jun, Sep–Oct". */
    formatMonthRanges(months: number[]): string;
    formatTime(time: LocalTime): string;
    /** Appends the zone when its offset differs from the device's: "7:00 AM PDT". */
    formatZonedTime(time: ZonedTime): string;
    /** "Mon, Mar 15, 7:00 AM PDT". */
    formatZonedDateTime(time: ZonedTime): string;
    is24HourClock(): boolean;
}

export function createDateFormatter(options: FormatterOptions): DateFormatter {
    const { t, locale, timeZone, is24HourClock } = options;

    // Values are formatted as UTC wall-clock times, so the result never depends on the zone that
    // Hermes has cached.
    const createFormat = (fields: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
        new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...fields, timeZone: 'UTC' });
    const getDateFormat = weakMapMemoize((style: DateStyle) => createFormat(DATE_STYLES[style]));
    const getTimeFormat = weakMapMemoize(() =>
        createFormat({
            hour: 'numeric',
            minute: '2-digit',
            ...(is24HourClock !== null && { hourCycle: is24HourClock ? 'h23' : 'h12' }),
        }),
    );

    function formatDate(date: LocalDate, style: DateStyle = 'dayMonthYear'): string {
        return getDateFormat(style).format(Date.parse(date));
    }

    const isYearFirst = weakMapMemoize(() => formatDate('2001-12-31').startsWith('2001'));

    function formatDateRange(
        startDate: LocalDate,
        endDate: LocalDate,
        style: DateStyle = 'dayMonthYear',
    ): string {
        if (startDate === endDate) {
            return formatDate(endDate, style);
        }
        // A year that both dates share is written once, on the side where the locale puts it.
        const shortStyle = getYear(startDate) === getYear(endDate) ? 'dayMonth' : style;
        return t('format.range', {
            start: formatDate(startDate, isYearFirst() ? style : shortStyle),
            end: formatDate(endDate, isYearFirst() ? shortStyle : style),
        });
    }

    function getMonthName(month: number, style: DateStyle): string {
        return getDateFormat(style).format(Date.UTC(2001, month - 1));
    }

    function formatTime(time: LocalTime): string {
        return getTimeFormat().format(Date.parse(`2001-01-01T${time}:00Z`));
    }

    function formatZonedTime(zonedTime: ZonedTime): string {
        const time = formatTime(getLocalTime(zonedTime));
        return hasSameOffset(zonedTime, timeZone)
            ? time
            : t('format.timeWithZone', { time, zone: getZoneAbbreviation(zonedTime) });
    }

    return {
        formatDate,
        formatDateRange,
        formatMonth: (month, style = 'month') => capitalizeFirstLetter(getMonthName(month, style)),
        formatTime,
        formatZonedTime,
        formatZonedDateTime: (time) =>
            t('format.dateWithTime', {
                date: formatDate(getLocalDate(time), 'weekdayDayMonth'),
                time: formatZonedTime(time),
            }),
        formatPartialDate(date) {
            const styles = ['year', 'monthYear', 'dayMonthYear'] as const;
            return formatDate(getFirstDate(date), styles[date.split('-').length - 1]);
        },
        formatMonthDayRange: ({ from, to }) =>
            formatDateRange(`${LEAP_YEAR}-${from}`, `${LEAP_YEAR}-${to}`, 'dayMonth'),
        formatMonthRanges: (months) =>
            groupConsecutiveMonths(months)
                .map(({ first, last }) => {
                    const start = getMonthName(first, 'monthShort');
                    const end = getMonthName(last, 'monthShort');
                    return first === last ? start : t('format.monthRange', { start, end });
                })
                .join(t('format.listSeparator')),
        is24HourClock: () => is24HourClock ?? !getTimeFormat().resolvedOptions().hour12,
    };
}
