import type { PackingCategory } from './packingItem';

/** Each key is stored as a `suggestionId`, so never rename one. The order is the display order. */
export const GEAR_CATEGORIES = {
    passport: 'essentials',
    photo_id: 'essentials',
    phone_charger: 'essentials',
    water_bottles: 'essentials',
    drinking_water: 'essentials',
    food: 'essentials',
    sunscreen: 'essentials',
    reef_safe_sunscreen: 'essentials',
    insect_repellent: 'essentials',
    seasickness_remedy: 'essentials',
    paper_map: 'essentials',
    tire_chains: 'essentials',
    spare_tire: 'essentials',

    sun_hat: 'clothing',
    warm_layer: 'clothing',
    rain_gear: 'clothing',
    winter_coat: 'clothing',
    hat_and_gloves: 'clothing',
    cave_jacket: 'clothing',
    swimsuit: 'clothing',
    head_net: 'clothing',
    closed_shoes: 'clothing',
    rubber_boots: 'clothing',
    snow_boots: 'clothing',

    hiking_permit: 'trail',
    headlamp: 'trail',
    hiking_shoes: 'trail',
    daypack: 'trail',
    first_aid_kit: 'trail',
    trail_map: 'trail',
    snacks: 'trail',
    trekking_poles: 'trail',
    shoe_spikes: 'trail',
    bear_spray: 'trail',
    satellite_messenger: 'trail',
    water_filter: 'trail',
    tide_table: 'trail',
    cave_flashlight: 'trail',
    binoculars: 'trail',
    red_flashlight: 'trail',
    dry_bag: 'trail',
    snorkel_gear: 'trail',

    tent: 'camp',
    sleeping_bags: 'camp',
    sleeping_pads: 'camp',
    stove: 'camp',
    lantern: 'camp',
    food_canister: 'camp',
} as const satisfies Record<string, PackingCategory>;

export type GearId = keyof typeof GEAR_CATEGORIES;

export const GEAR_IDS = Object.keys(GEAR_CATEGORIES) as GearId[];

export function isGearId(suggestionId: string | null): suggestionId is GearId {
    return GEAR_IDS.some((gearId) => gearId === suggestionId);
}
