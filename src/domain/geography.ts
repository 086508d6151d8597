import type { Park } from './park';

const EARTH_RADIUS_MI = 3958.8;

type Coordinates = Pick<Park, 'lat' | 'lon'>;

interface NearbyPark {
    park: Park;
    distanceMi: number;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMi(from: Coordinates, to: Coordinates): number {
    const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
    const longitudeTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
    const scale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
    return 2 * EARTH_RADIUS_MI * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** Returns `parks` without `origin`, nearest first. */
export function sortParksByDistance(origin: Park, parks: readonly Park[]): NearbyPark[] {
    return parks
        .filter((park) => park.id !== origin.id)
        .map((park) => ({ park, distanceMi: getDistanceMi(origin, park) }))
        .sort((first, second) => first.distanceMi - second.distanceMi);
}

function toRadians(degrees: number): number {
    return (degrees * Math.PI) / 180;
}
