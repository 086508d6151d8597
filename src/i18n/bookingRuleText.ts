import type { BookingRelease, BookingRule } from '../domain/bookingRule';
import { isEstimated, listReleasesOfYear } from '../domain/bookingWindows';
import type { Formatter } from './formatter';

/** "Booking opens: 6 months ahead · 14 days ahead", for arrivals in `year`. */
export function formatRuleSummary(rule: BookingRule, year: number, formatter: Formatter): string {
    const { t, joinFacts } = formatter;
    const releases = listReleasesOfYear(rule, year);
    if (releases.length === 0) {
        return t('booking.status.undated');
    }
    const schedules = new Set(releases.map((release) => formatSchedule(release, year, formatter)));
    const isEstimate = releases.some((release) => isEstimated(rule, release, year));
    return t(isEstimate ? 'booking.summary.expected' : 'booking.summary.confirmed', {
        schedules: joinFacts(...schedules),
    });
}

function formatSchedule(
    { monthDay, daysAhead, dayOfMonth, monthsAhead = 0 }: BookingRelease,
    year: number,
    { t, formatDate }: Formatter,
): string {
    if (monthDay !== undefined) {
        return formatDate(`${year}-${monthDay}`, 'dayMonth');
    }
    if (daysAhead !== undefined) {
        return t('booking.summary.daysAhead', { count: daysAhead });
    }
    if (dayOfMonth !== undefined) {
        // `monthsAhead` is the offset to the start of a block that is one month long.
        return t('booking.summary.monthly', { count: monthsAhead + 1, day: dayOfMonth });
    }
    return t('booking.summary.monthsAhead', { count: monthsAhead });
}
