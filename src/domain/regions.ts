import type { Park } from './park';

export const REGIONS = [
    'west_coast',
    'southwest',
    'rockies',
    'midwest',
    'south',
    'east',
    'alaska',
    'islands',
] as const;
export type Region = (typeof REGIONS)[number];

/** The app's own grouping for travel. It differs from the park agency's administrative regions. */
const REGION_STATE_CODES: Record<Region, string[]> = {
    west_coast: ['CA', 'OR', 'WA'],
    southwest: ['AZ', 'NM', 'NV', 'TX', 'UT'],
    rockies: ['CO', 'ID', 'MT', 'WY'],
    midwest: ['IN', 'MI', 'MN', 'MO', 'ND', 'OH', 'SD'],
    south: ['AR', 'FL', 'KY', 'NC', 'SC', 'TN'],
    east: ['ME', 'VA', 'WV'],
    alaska: ['AK'],
    islands: ['AS', 'HI', 'VI'],
};

/** A park in several states belongs to the region of the first. `null` selects all parks. */
export function listRegionParks(parks: readonly Park[], region: Region | null): readonly Park[] {
    return region === null
        ? parks
        : parks.filter(({ states }) => REGION_STATE_CODES[region].includes(states[0] ?? ''));
}
