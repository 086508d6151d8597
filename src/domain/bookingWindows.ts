import {
    WEEKDAYS,
    type BookingRelease,
    type BookingRule,
    type ScheduleFields,
    type ScheduleKind,
} from './bookingRule';
import {
    addDays,
    addMonths,
    compareIsoStrings,
    getDayOfMonth,
    getMonth,
    getWeekday,
    getYear,
    isInMonthDayRange,
    type LocalDate,
} from './dates';
import { createZonedTime, type ZonedTime } from './zonedTime';

/** Dates are in the time zone of the booking site. A time is absent when its hour is unknown. */
export interface BookingWindow {
    releaseId: string;
    opensOn: LocalDate;
    opensAt?: ZonedTime;
    closesOn?: LocalDate;
    closesAt?: ZonedTime;
    /** The release is from another year, or its rule is marked `needsRecheck`. */
    isEstimate: boolean;
}

/** Returns one window for each release that sells `arrivalDate`, earliest first. */
export function getBookingWindows(rule: BookingRule, arrivalDate: LocalDate): BookingWindow[] {
    return listReleasesOfYear(rule, getYear(arrivalDate))
        .filter((release) => isInArrivalRange(release, arrivalDate))
        .filter((release) => isInSeason(rule, release, arrivalDate))
        .map((release) => createWindow(rule, release, arrivalDate))
        .sort(compareWindows);
}

/** Returns the standing releases, plus those dated `year` or else those of the latest year. */
export function listReleasesOfYear({ releases }: BookingRule, year: number): BookingRelease[] {
    const years = releases.flatMap((release) => release.year ?? []);
    const sourceYear = years.includes(year) ? year : Math.max(...years);
    return releases.filter((release) => release.year === null || release.year === sourceYear);
}

export function isEstimated(rule: BookingRule, release: BookingRelease, year: number): boolean {
    return rule.needsRecheck || isFromOtherYear(release, year);
}

function getScheduleKind(release: BookingRelease): ScheduleKind {
    return release.kind === 'lottery' ? requireOperand(release, 'schedule') : release.kind;
}

/** Orders by the wall-clock opening time. An unknown hour is first within its date. */
export function compareWindows(first: BookingWindow, second: BookingWindow): number {
    return compareIsoStrings(
        first.opensAt?.dateTime ?? first.opensOn,
        second.opensAt?.dateTime ?? second.opensOn,
    );
}

function isFromOtherYear(source: { year: number | null }, year: number): boolean {
    return source.year !== null && source.year !== year;
}

function isInArrivalRange(release: BookingRelease, arrivalDate: LocalDate): boolean {
    const { arrivalFrom: from, arrivalTo: to } = release;
    return from === null || to === null || isInMonthDayRange(arrivalDate, { from, to });
}

function isInSeason(rule: BookingRule, release: BookingRelease, arrivalDate: LocalDate): boolean {
    if (!rule.season || isInMonthDayRange(arrivalDate, rule.season)) {
        return true;
    }
    // An event such as firefly viewing moves every year. Until its dates are announced, any date
    // in the release's wider arrival range is possible.
    const year = getYear(arrivalDate);
    const isUnannounced = isFromOtherYear(rule.season, year) && isFromOtherYear(release, year);
    return isUnannounced && release.arrivalFrom !== null;
}

function createWindow(
    rule: BookingRule,
    release: BookingRelease,
    arrivalDate: LocalDate,
): BookingWindow {
    const { id: releaseId, time, closes, timeZone } = release;
    const window: BookingWindow = {
        releaseId,
        opensOn: getScheduledDate(release, release, arrivalDate),
        isEstimate: isEstimated(rule, release, getYear(arrivalDate)),
    };
    if (time) {
        window.opensAt = createZonedTime(window.opensOn, time, timeZone);
    }
    if (closes) {
        window.closesOn = getScheduledDate(release, closes, arrivalDate);
        if (closes.time) {
            window.closesAt = createZonedTime(window.closesOn, closes.time, timeZone);
        }
    }
    return window;
}

function getScheduledDate(
    release: BookingRelease,
    fields: ScheduleFields,
    arrivalDate: LocalDate,
): LocalDate {
    switch (getScheduleKind(release)) {
        case 'rolling':
            return getRollingDate(fields, arrivalDate);
        case 'monthly_block':
            return getMonthlyBlockDate(fields, arrivalDate);
        case 'fixed_date':
            return getFixedDate(fields, getArrivalRangeYear(release, arrivalDate));
    }
}

function getRollingDate(fields: ScheduleFields, arrivalDate: LocalDate): LocalDate {
    const { anchorWeekday, daysAhead } = fields;
    const anchorDate = anchorWeekday ? moveBackToWeekday(arrivalDate, anchorWeekday) : arrivalDate;
    return daysAhead === undefined
        ? addMonths(anchorDate, -requireOperand(fields, 'monthsAhead'))
        : addDays(anchorDate, -daysAhead);
}

function moveBackToWeekday(date: LocalDate, weekdayName: string): LocalDate {
    const weekday = WEEKDAYS.indexOf(weekdayName) + 1;
    return addDays(date, -((getWeekday(date) - weekday + 7) % 7));
}

function getMonthlyBlockDate(fields: ScheduleFields, arrivalDate: LocalDate): LocalDate {
    const isInPreviousBlock = getDayOfMonth(arrivalDate) < requireOperand(fields, 'blockStartDay');
    const blockMonth = getMonth(arrivalDate) - (isInPreviousBlock ? 1 : 0);
    const openingMonth = blockMonth - requireOperand(fields, 'monthsAhead');
    return createDate(getYear(arrivalDate), openingMonth, requireOperand(fields, 'dayOfMonth'));
}

/** Returns the year in which the arrival range that contains `arrivalDate` starts. */
function getArrivalRangeYear({ arrivalFrom }: BookingRelease, arrivalDate: LocalDate): number {
    const year = getYear(arrivalDate);
    return arrivalFrom !== null && arrivalDate.slice(5) < arrivalFrom ? year - 1 : year;
}

function getFixedDate(fields: ScheduleFields, rangeYear: number): LocalDate {
    const monthDay = requireOperand(fields, 'monthDay');
    const year = rangeYear + requireOperand(fields, 'yearOffset');
    return createDate(year, Number(monthDay.slice(0, 2)), Number(monthDay.slice(3)));
}

/** A `month` below 1 is in an earlier year. `day` is clamped to the month's last day. */
function createDate(year: number, month: number, day: number): LocalDate {
    return addMonths(`${year}-01-${String(day).padStart(2, '0')}`, month - 1);
}

function requireOperand<Fields extends ScheduleFields, Name extends keyof Fields & string>(
    fields: Fields,
    name: Name,
): NonNullable<Fields[Name]> {
    const operand = fields[name];
    if (operand === undefined || operand === null) {
        throw new Error(`Missing operand "${name}" in schedule ${JSON.stringify(fields)}`);
    }
    return operand;
}
