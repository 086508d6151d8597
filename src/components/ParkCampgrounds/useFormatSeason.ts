import { getPark } from '../../catalog/parks';
import { addMonths, isInMonthDayRange, LEAP_YEAR, MONTHS } from '../../domain/dates';
import type { Campground } from '../../domain/park';
import type { Formatter } from '../../i18n/formatter';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useFormatter } from '../../store/hooks';

/** Returns a function that formats the season of a localized campground of `parkId`. */
export function useFormatSeason(parkId: string): (campground: Campground) => string {
    const formatter = useFormatter();
    const { language } = useTextEnvironment();
    return (campground) => {
        const englishCampground = getPark(parkId).campgrounds.find(
            ({ id }) => id === campground.id,
        );
        const isUntranslated = language !== 'en' && campground.season === englishCampground?.season;
        return isUntranslated ? translateSeason(campground, formatter) : campground.season;
    };
}

/** A range is rounded out to whole months. Free text, such as "Summer and fall", stays English. */
function translateSeason(
    { season, seasonRange }: Campground,
    { t, formatMonthRanges }: Formatter,
): string {
    if (seasonRange) {
        const isOpenMonth = (month: number): boolean =>
            isInMonthDayRange(addMonths(`${LEAP_YEAR}-01-01`, month - 1), seasonRange);
        return formatMonthRanges(MONTHS.filter(isOpenMonth));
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
