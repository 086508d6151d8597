import { MONTHS } from './dates';
import type { Park } from './park';

/** A month counts as a peak from this fraction of the busiest month's visitors. */
const PEAK_CROWD_LEVEL = 0.9;

export interface MonthProfile {
    /** 1 for January. */
    month: number;
    visitorCount: number;
    /** `visitorCount` as a fraction of the busiest month's. */
    crowdLevel: number;
    isBest: boolean;
    isPeak: boolean;
    highF: number;
    lowF: number;
    precipitationIn: number;
}

type MonthlyData = Pick<Park, 'monthlyVisitors' | 'bestMonths' | 'climate'>;

export function listMonthProfiles(park: MonthlyData): MonthProfile[] {
    return MONTHS.map((month) => getMonthProfile(park, month));
}

export function getMonthProfile(
    { monthlyVisitors, bestMonths, climate }: MonthlyData,
    month: number,
): MonthProfile {
    const visitorCount = getMonthValue(monthlyVisitors, month);
    const crowdLevel = visitorCount / Math.max(1, ...monthlyVisitors);
    return {
        month,
        visitorCount,
        crowdLevel,
        isBest: bestMonths.includes(month),
        isPeak: crowdLevel >= PEAK_CROWD_LEVEL,
        highF: getMonthValue(climate.highF, month),
        lowF: getMonthValue(climate.lowF, month),
        precipitationIn: getMonthValue(climate.precipitationIn, month),
    };
}

function getMonthValue(values: number[], month: number): number {
    const value = values[month - 1];
    if (value === undefined) {
        throw new RangeError(`No value for month ${month} in an array of length ${values.length}`);
    }
    return value;
}
