import { addMonths, getMonth, type LocalDate } from './dates';
import type { Park } from './park';

const MIN_BEST_MONTH_COUNT = 2;

type Season = 'winter' | 'spring' | 'summer' | 'fall';

/** Returns the season that next month belongs to. */
export function getComingSeason(today: LocalDate): Season {
    return getSeason(getMonth(addMonths(today, 1)));
}

/** Returns the parks for which most of `season` is a best time, most visited first. */
export function listBestParksInSeason(parks: readonly Park[], season: Season): Park[] {
    const countBestMonths = (park: Park): number =>
        park.bestMonths.filter((month) => getSeason(month) === season).length;
    return parks
        .filter((park) => countBestMonths(park) >= MIN_BEST_MONTH_COUNT)
        .sort((first, second) => second.annualVisitors - first.annualVisitors);
}

/** Returns the meteorological season in the northern hemisphere. */
function getSeason(month: number): Season {
    if (month === 12 || month <= 2) {
        return 'winter';
    }
    if (month <= 5) {
        return 'spring';
    }
    return month <= 8 ? 'summer' : 'fall';
}
