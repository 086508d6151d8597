import type { BookingOpening } from '../domain/bookingOpenings';
import type { OpeningSchedule, OpeningStatus } from '../domain/bookingStatus';
import { countDaysBetween, getYear, type LocalDate } from '../domain/dates';
import {
    convertToZone,
    getDateInZone,
    getLocalDate,
    getLocalTime,
    hasSameOffset,
    type ZonedTime,
} from '../domain/zonedTime';
import type { Formatter } from './formatter';
import { NO_BREAK_SPACE } from './whitespace';

export interface BookingTextFormatter {
    /** "Half Dome lottery". */
    formatTitle(opening: BookingOpening): string;
    /** "Later release". */
    formatReleaseKind(opening: BookingOpening): string;
    /** "Opens in 3 days". */
    formatStatus(opening: OpeningSchedule, status: OpeningStatus): string;
    /** "In 3 days". */
    formatCountdown(opening: BookingOpening): string;
    /** "Mon, Mar 15", with the year unless it is the current one. */
    formatDay(date: LocalDate): string;
    /** "Mon, Mar 15, 3:00 PM", with "your time" when the device's offset differs. */
    formatDeviceTime(time: ZonedTime, isUsualHour?: boolean): string;
    /** "7:00 AM PDT", or `null` when that is also the device's time. */
    formatSiteTime(time: ZonedTime): string | null;
    formatOpeningTime(opening: OpeningSchedule): string;
    /** `null` for a window that does not close. */
    formatClosingTime(opening: OpeningSchedule): string | null;
    /** `null` for a window that is not an estimate. */
    formatEstimateCaveat(opening: BookingOpening): string | null;
}

export function createBookingTextFormatter(
    { t, formatDate, formatTime, formatZonedTime, joinFacts }: Formatter,
    deviceTimeZone: string,
    today: LocalDate,
): BookingTextFormatter {
    function countDaysUntil({ window: { opensAt, opensOn } }: OpeningSchedule): number {
        const date = opensAt ? getDateInZone(opensAt, deviceTimeZone) : opensOn;
        // The device's date can be a day ahead of the booking site's.
        return Math.max(countDaysBetween(today, date), 0);
    }

    function formatDay(date: LocalDate): string {
        return formatDate(
            date,
            getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'dayMonthYear',
        );
    }

    function formatDeviceTime(time: ZonedTime, isUsualHour = false): string {
        const deviceTime = convertToZone(time, deviceTimeZone);
        const values = {
            date: formatDay(getLocalDate(deviceTime)),
            time: formatTime(getLocalTime(deviceTime)),
        };
        return hasSameOffset(time, deviceTimeZone)
            ? t(isUsualHour ? 'booking.time.usualHour' : 'format.dateWithTime', values)
            : t(isUsualHour ? 'booking.time.usual' : 'booking.time.stated', values);
    }

    function formatSiteTime(time: ZonedTime): string | null {
        if (hasSameOffset(time, deviceTimeZone)) {
            return null;
        }
        const isSameDate = getDateInZone(time, deviceTimeZone) === getLocalDate(time);
        const timeText = formatZonedTime(time).replaceAll(' ', NO_BREAK_SPACE);
        return isSameDate
            ? timeText
            : t('format.dateWithTime', {
                  date: formatDate(getLocalDate(time), 'weekdayDayMonth'),
                  time: timeText,
              });
    }

    function formatBothTimes(date: LocalDate, time?: ZonedTime, isUsualHour = false): string {
        return time
            ? joinFacts(formatDeviceTime(time, isUsualHour), formatSiteTime(time))
            : t('reminders.hourUnknown', { date: formatDay(date) });
    }

    return {
        formatDay,
        formatDeviceTime,
        formatSiteTime,
        formatTitle(opening) {
            const { name } = opening.rule;
            const kind = getReleaseKind(opening);
            if (kind === 'dailyLottery') {
                return t('booking.dailyLottery', { name });
            }
            return kind === 'lottery' ? t('booking.lottery', { name }) : name;
        },
        formatReleaseKind: (opening) => t(`booking.release.${getReleaseKind(opening)}`),
        formatStatus(opening, status) {
            const certainty = opening.window.isEstimate ? 'expected' : 'confirmed';
            if (status !== 'upcoming') {
                return t(`booking.status.${certainty}.${status}`);
            }
            const count = countDaysUntil(opening);
            return count === 0
                ? t(`booking.status.${certainty}.opensToday`)
                : t(`booking.status.${certainty}.opensInDays`, { count });
        },
        formatCountdown(opening) {
            const count = countDaysUntil(opening);
            return count === 0 ? t('booking.status.today') : t('booking.status.inDays', { count });
        },
        formatOpeningTime: ({ window, release }) =>
            formatBothTimes(
                window.opensOn,
                window.opensAt,
                release.timeBasis === 'platform_default',
            ),
        formatClosingTime: ({ window: { closesOn, closesAt } }) =>
            closesOn ? formatBothTimes(closesOn, closesAt) : null,
        formatEstimateCaveat({ window, release, arrivalDate }) {
            if (release.year !== null && release.year !== getYear(arrivalDate)) {
                return t('booking.caveat.otherYear', { year: release.year });
            }
            return window.isEstimate ? t('booking.caveat.needsRecheck') : null;
        },
    };
}

function getReleaseKind({
    release,
    isLaterRelease,
}: BookingOpening): 'lottery' | 'dailyLottery' | 'sale' | 'laterSale' {
    if (release.kind !== 'lottery') {
        return isLaterRelease ? 'laterSale' : 'sale';
    }
    return release.schedule === 'rolling' && !release.anchorWeekday ? 'dailyLottery' : 'lottery';
}
