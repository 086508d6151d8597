import { getPark } from '../catalog/parks';
import type { GearId } from './gear';
import { listParkGear, PARK_GEAR } from './parkGear';

const EVIDENCE_PATTERNS: Partial<Record<GearId, RegExp>> = {
    passport: /Bring a passport, because/,
    drinking_water: /(bring|keep)[^.]* water/i,
    food: /(bring|pack|buy|arrive with)[^.]* (food|meals)|no [^.]*restaurant[^.]*stock up/i,
    reef_safe_sunscreen: /reef-safe sunscreen/,
    insect_repellent: /repellent/,
    seasickness_remedy: /seasickness/,
    paper_map: /(paper|park) map/,
    tire_chains: /chains/,
    spare_tire: /full-size spare tire/,
    warm_layer: /layer|Dress for wind and near-freezing cold/,
    rain_gear: /rain gear|Pack for rain/,
    hat_and_gloves: /hat and gloves/,
    cave_jacket: /cave[^.]*bring a jacket/,
    head_net: /head net/,
    closed_shoes: /closed shoes/,
    rubber_boots: /rubber boots/,
    bear_spray: /carry bear spray/i,
    satellite_messenger: /satellite messenger/,
    water_filter: /Filter and disinfect/,
    tide_table: /tide[^.]*table/i,
    cave_flashlight: /caves[^.]*flashlight/,
    food_canister: /canister|animal-proof container/,
};

const pairs = PARK_GEAR.flatMap(({ gearId, parkIds }) =>
    parkIds.map((parkId) => ({ gearId, parkId })),
);

test.each(pairs)('the tips of $parkId advise $gearId', ({ gearId, parkId }) => {
    expect(getPark(parkId).practicalTips.join(' ')).toMatch(EVIDENCE_PATTERNS[gearId]!);
});

test('omits seasonal gear outside its months', () => {
    expect(listParkGear('yose', [7])).toEqual([]);
});

test('includes seasonal gear when one month of the trip is in season', () => {
    expect(listParkGear('yose', [9, 10])).toEqual(['tire_chains']);
});
