import { addDays } from './dates';
import type { DayEntry } from './dayEntries';
import { getDaylight } from './daylight';
import { getDaylightWarnings } from './daylightWarnings';
import type { GearId } from './gear';
import { estimateHikeDurationMin } from './hikeDuration';
import { findHike } from './outings';
import type { Activity, Hike, Park } from './park';
import { listParkGear } from './parkGear';
import type { Reservation } from './reservation';
import type { TripDates } from './trip';
import { getTripClimate, type TripClimate } from './tripClimate';

const HOT_HIGH_F = 80;
const MILD_HIGH_F = 60;
const COOL_LOW_F = 60;
const FREEZING_F = 32;
const WET_MONTH_PRECIPITATION_IN = 2;
const LONG_HIKE_DURATION_MIN = 6 * 60;

type Condition =
    | 'every_trip'
    | 'park_guide'
    | 'campsite'
    | 'hot_days'
    | 'mild_days'
    | 'cool_nights'
    | 'freezing_nights'
    | 'wet_weather';

export type SuggestionReason =
    | { kind: Condition }
    | { kind: 'activity'; activity: Activity }
    | { kind: 'hike'; hikeName: string };

export type Suggestions = Map<GearId, SuggestionReason>;

/** A rule applies unless its reason is `false`. */
type Rule = [reason: SuggestionReason | false, gearIds: GearId[]];

interface PlannedHike extends Hike {
    hasDaylightWarning: boolean;
}

/** Where several rules suggest the same gear, the first supplies the reason. */
export function suggestGear(
    park: Park,
    trip: TripDates,
    entriesByDay: DayEntry[][],
    reservations: Reservation[],
): Suggestions {
    const climate = getTripClimate(park, trip);
    const hasCampsite = reservations.some(({ type }) => type === 'campsite');
    const rules: Rule[] = [
        [{ kind: 'park_guide' }, listParkGear(park.id, climate.months)],
        ...listHikeRules(listPlannedHikes(park, trip, entriesByDay), climate),
        ...listClimateRules(climate),
        ...listActivityRules(park, climate),
        [
            hasCampsite && { kind: 'campsite' },
            ['tent', 'sleeping_bags', 'sleeping_pads', 'stove', 'lantern'],
        ],
        [{ kind: 'every_trip' }, ['photo_id', 'phone_charger', 'water_bottles']],
    ];

    const suggestions: Suggestions = new Map();
    for (const [reason, gearIds] of rules) {
        for (const gearId of gearIds) {
            if (reason && !suggestions.has(gearId)) {
                suggestions.set(gearId, reason);
            }
        }
    }
    if (suggestions.has('reef_safe_sunscreen')) {
        suggestions.delete('sunscreen');
    }
    return suggestions;
}

function listClimateRules({ highF, lowF, precipitationIn }: TripClimate): Rule[] {
    return [
        [highF >= HOT_HIGH_F && { kind: 'hot_days' }, ['sun_hat', 'sunscreen']],
        [highF >= MILD_HIGH_F && { kind: 'mild_days' }, ['sunscreen']],
        [
            lowF <= FREEZING_F && { kind: 'freezing_nights' },
            ['warm_layer', 'winter_coat', 'hat_and_gloves'],
        ],
        [lowF <= COOL_LOW_F && { kind: 'cool_nights' }, ['warm_layer']],
        [precipitationIn >= WET_MONTH_PRECIPITATION_IN && { kind: 'wet_weather' }, ['rain_gear']],
    ];
}

function listActivityRules({ activities }: Park, { highF, lowF }: TripClimate): Rule[] {
    const getReason = (activity: Activity): SuggestionReason | false =>
        activities.includes(activity) && { kind: 'activity', activity };
    const isMild = highF >= MILD_HIGH_F;
    return [
        [getReason('hiking'), ['hiking_shoes', 'daypack', 'first_aid_kit']],
        [getReason('wildlife'), ['binoculars']],
        [getReason('stargazing'), ['red_flashlight']],
        [getReason('snorkeling'), ['snorkel_gear', 'swimsuit']],
        [isMild && getReason('paddling'), ['dry_bag']],
        [!isMild && lowF <= FREEZING_F && getReason('winter_sports'), ['snow_boots']],
    ];
}

function listHikeRules(hikes: PlannedHike[], { lowF }: TripClimate): Rule[] {
    function findReason(isMatch: (hike: PlannedHike) => boolean): SuggestionReason | false {
        const hike = hikes.find(isMatch);
        return hike !== undefined && { kind: 'hike', hikeName: hike.name };
    }
    const isLongHike = (hike: Hike): boolean =>
        estimateHikeDurationMin(hike) >= LONG_HIKE_DURATION_MIN;
    return [
        [findReason(() => true), ['trail_map', 'snacks']],
        [findReason((hike) => hike.isPermitRequired), ['hiking_permit']],
        [findReason((hike) => hike.hasDaylightWarning || isLongHike(hike)), ['headlamp']],
        [findReason((hike) => hike.difficulty === 'strenuous'), ['trekking_poles']],
        [hikes.length > 0 && lowF <= FREEZING_F && { kind: 'freezing_nights' }, ['shoe_spikes']],
    ];
}

function listPlannedHikes(park: Park, trip: TripDates, entriesByDay: DayEntry[][]): PlannedHike[] {
    return entriesByDay.flatMap((entries, dayIndex) => {
        if (entries.length === 0) {
            return [];
        }
        const daylight = getDaylight(park, addDays(trip.startDate, dayIndex));
        const warnings = getDaylightWarnings(entries, park, daylight);
        return entries.flatMap(({ id, kind, record }) => {
            const hike = kind === 'item' && findHike(park, record);
            return hike ? [{ ...hike, hasDaylightWarning: warnings.has(id) }] : [];
        });
    });
}
