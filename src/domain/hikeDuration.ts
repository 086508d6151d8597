import type { Difficulty, Hike } from './park';

const MINUTES_PER_MILE = 30;
const MINUTES_PER_FOOT_OF_GAIN = 60 / 1000;
const ROUNDING_STEP_MIN = 15;

/** A longer hike takes several days. */
export const MAX_DAY_HIKE_DURATION_MIN = 18 * 60;

/** For a hike without `elevationGainFt`. */
const ASSUMED_GAIN_FT_PER_MILE: Record<Difficulty, number> = {
    easy: 0,
    moderate: 175,
    strenuous: 275,
};

/** The hikes whose `summary` states a longer duration than their distance and gain imply. */
const STATED_DURATIONS_MIN: Record<string, number> = {
    'cany-horseshoe-canyon-to-the-great-gallery': 5 * 60,
    'cave-slaughter-canyon-trail': 14 * 60,
    'grsa-star-dune': 9 * 60,
};

export function estimateHikeDurationMin(
    hike: Pick<Hike, 'id' | 'distanceMi' | 'elevationGainFt' | 'difficulty'>,
): number {
    const { id, distanceMi, elevationGainFt, difficulty } = hike;
    const gainFt = elevationGainFt ?? distanceMi * ASSUMED_GAIN_FT_PER_MILE[difficulty];
    const durationMin = distanceMi * MINUTES_PER_MILE + gainFt * MINUTES_PER_FOOT_OF_GAIN;
    return (
        STATED_DURATIONS_MIN[id] ?? Math.ceil(durationMin / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN
    );
}
