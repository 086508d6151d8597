import { parseSeason, type SeasonBoundary } from '../domain/campgroundSeason';
import type { Formatter } from './formatter';

/** Translates an English campground `season`. Free text, such as "Summer and fall", is unchanged. */
export function translateSeason(season: string, formatter: Formatter): string {
    const { t } = formatter;
    const range = parseSeason(season);
    if (range) {
        return t('format.range', {
            start: formatBoundary(range.from, formatter),
            end: formatBoundary(range.to, formatter),
        });
    }
    switch (season) {
        case 'All year':
            return t('entryNotice.allYear');
        case 'Season varies':
            return t('parkCamping.seasonVaries');
        case 'Closed':
            return t('parkCamping.closed');
        default:
            return season;
    }
}

function formatBoundary(
    { month, qualifier }: SeasonBoundary,
    { t, formatMonthRanges }: Formatter,
): string {
    const monthName = formatMonthRanges([month]);
    return qualifier ? t(`parkCamping.monthParts.${qualifier}`, { month: monthName }) : monthName;
}
