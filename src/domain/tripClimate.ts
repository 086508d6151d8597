import { getMonth } from './dates';
import { getMonthProfile } from './monthProfile';
import type { Park } from './park';
import { listTripDates, type TripDates } from './trip';

/** The extremes among the monthly normals of `months`. */
export interface TripClimate {
    /** In the order of the trip; 1 for January. */
    months: number[];
    highF: number;
    lowF: number;
    precipitationIn: number;
}

export function getTripClimate(park: Park, trip: TripDates): TripClimate {
    const months = [...new Set(listTripDates(trip).map(getMonth))];
    const profiles = months.map((month) => getMonthProfile(park, month));
    return {
        months,
        highF: Math.max(...profiles.map(({ highF }) => highF)),
        lowF: Math.min(...profiles.map(({ lowF }) => lowF)),
        precipitationIn: Math.max(...profiles.map(({ precipitationIn }) => precipitationIn)),
    };
}
