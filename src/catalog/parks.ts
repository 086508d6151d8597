import type { Park } from '../domain/park';
import parksJson from './data/parks.json';

/** Sorted by name. The generator validates the file against `Park`. */
export const PARKS = parksJson as readonly Park[];

const parksById = new Map(PARKS.map((park) => [park.id, park]));

export function getPark(parkId: string): Park {
    const park = parksById.get(parkId);
    if (!park) {
        throw new Error(`Unknown parkId "${parkId}"`);
    }
    return park;
}
