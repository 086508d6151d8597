import type { GearId } from './gear';

interface ParkGear {
    gearId: GearId;
    parkIds: string[];
    /** Absent when the advice applies all year. */
    months?: number[];
}

/** Gear that the `practicalTips` of each listed park advise. parkGear.test.ts checks each pair. */
export const PARK_GEAR: ParkGear[] = [
    { gearId: 'passport', parkIds: ['npsa'] },
    { gearId: 'drinking_water', parkIds: ['bisc', 'blca', 'cany', 'chis', 'deva', 'grba', 'jotr'] },
    {
        gearId: 'food',
        parkIds: [
            'arch',
            'bisc',
            'cany',
            'chis',
            'dena',
            'gaar',
            'grsa',
            'gumo',
            'hale',
            'jotr',
            'kova',
            'lacl',
            'noca',
        ],
    },
    { gearId: 'reef_safe_sunscreen', parkIds: ['viis'] },
    { gearId: 'insect_repellent', parkIds: ['bisc', 'cong', 'npsa'] },
    { gearId: 'seasickness_remedy', parkIds: ['kefj'] },
    { gearId: 'seasickness_remedy', parkIds: ['drto'], months: [12, 1, 2, 3] },
    { gearId: 'paper_map', parkIds: ['deva', 'redw'] },
    { gearId: 'tire_chains', parkIds: ['crla'], months: [11, 12, 1, 2, 3, 4] },
    { gearId: 'tire_chains', parkIds: ['mora'], months: [11, 12, 1, 2, 3, 4, 5] },
    {
        gearId: 'tire_chains',
        parkIds: ['kica', 'sequ', 'yose'],
        months: [10, 11, 12, 1, 2, 3, 4, 5],
    },
    { gearId: 'spare_tire', parkIds: ['wrst'] },
    { gearId: 'warm_layer', parkIds: ['brca', 'dena', 'grsm', 'hale', 'kova', 'mora', 'redw'] },
    { gearId: 'rain_gear', parkIds: ['glba', 'kefj', 'kova', 'mora', 'noca', 'redw'] },
    { gearId: 'hat_and_gloves', parkIds: ['glba'] },
    { gearId: 'cave_jacket', parkIds: ['cave', 'maca', 'wica'] },
    { gearId: 'head_net', parkIds: ['kova'] },
    { gearId: 'closed_shoes', parkIds: ['wica'] },
    { gearId: 'closed_shoes', parkIds: ['grsa'], months: [6, 7, 8] },
    { gearId: 'rubber_boots', parkIds: ['glba'] },
    { gearId: 'bear_spray', parkIds: ['glac', 'grte', 'yell'] },
    { gearId: 'satellite_messenger', parkIds: ['gaar', 'kova'] },
    { gearId: 'water_filter', parkIds: ['isro'] },
    { gearId: 'tide_table', parkIds: ['glba', 'olym'] },
    { gearId: 'cave_flashlight', parkIds: ['pinn'] },
    { gearId: 'food_canister', parkIds: ['gaar', 'isro', 'lacl'] },
];

export function listParkGear(parkId: string, tripMonths: number[]): GearId[] {
    return PARK_GEAR.filter(
        ({ parkIds, months = tripMonths }) =>
            parkIds.includes(parkId) && months.some((month) => tripMonths.includes(month)),
    ).map(({ gearId }) => gearId);
}
