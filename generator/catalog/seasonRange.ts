import { DateTime, Info } from 'luxon';

import { LEAP_YEAR, type MonthDayRange } from '../../src/domain/dates';

const MONTH_NAMES = Info.months('long', { locale: 'en' });
const MONTH_PATTERN = `(?:[Ee]arly |[Mm]id-|[Ll]ate )?(${MONTH_NAMES.join('|')})`;
const RANGE_PATTERN = new RegExp(`^${MONTH_PATTERN} to ${MONTH_PATTERN}$`);

/** Rounds a `season` such as "Late May to mid-October" out to whole months. */
export function parseSeasonRange(season: string): MonthDayRange | undefined {
    const [, firstMonthName, lastMonthName] = RANGE_PATTERN.exec(season) ?? [];
    if (!firstMonthName || !lastMonthName) {
        return undefined;
    }
    return {
        from: parseMonth(firstMonthName).toFormat('MM-dd'),
        to: parseMonth(lastMonthName).endOf('month').toFormat('MM-dd'),
    };
}

function parseMonth(monthName: string): DateTime {
    return DateTime.utc(LEAP_YEAR, MONTH_NAMES.indexOf(monthName) + 1);
}
