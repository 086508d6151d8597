import { getPark } from '../../catalog/parks';
import type { Campground } from '../../domain/park';
import { translateSeason } from '../../i18n/seasonText';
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
        return isUntranslated ? translateSeason(campground.season, formatter) : campground.season;
    };
}
