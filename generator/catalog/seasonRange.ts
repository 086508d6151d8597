import { DateTime } from 'luxon';

import { LEAP_YEAR, type MonthDayRange } from '../../src/domain/dates';
import { parseSeason } from '../../src/domain/campgroundSeason';

/** Rounds a `season` such as "Late May to mid-October" out to whole months. */
export function parseSeasonRange(season: string): MonthDayRange | undefined {
    const range = parseSeason(season);
    if (!range) {
        return undefined;
    }
    return {
        from: DateTime.utc(LEAP_YEAR, range.from.month).toFormat('MM-dd'),
        to: DateTime.utc(LEAP_YEAR, range.to.month).endOf('month').toFormat('MM-dd'),
    };
}
