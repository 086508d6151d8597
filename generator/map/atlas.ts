import { readFileSync } from 'node:fs';

import { geoCentroid } from 'd3-geo';
import type { MultiLineString, MultiPolygon } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';

export interface Bounds {
    west: number;
    east: number;
    south: number;
    north: number;
}

type StateCollection = TopoJson.GeometryCollection & {
    geometries: (TopoJson.Polygon | TopoJson.MultiPolygon)[];
};

const atlas: TopoJson.Topology<{ states: StateCollection }> = JSON.parse(
    readFileSync(require.resolve('us-atlas/states-10m.json'), 'utf8'),
);

/** Returns the US land masses whose centroid lies within the given `Bounds`. */
export function getLand({ west, east, south, north }: Bounds): MultiPolygon {
    const allLand = merge(atlas, atlas.objects.states.geometries);
    const coordinates = allLand.coordinates.filter((polygon) => {
        const [lon, lat] = geoCentroid({ type: 'Polygon', coordinates: polygon });
        return lon >= west && lon <= east && lat >= south && lat <= north;
    });
    return { type: 'MultiPolygon', coordinates };
}

/** Returns the borders that two states share. */
export function getStateBorders(): MultiLineString {
    return mesh(atlas, atlas.objects.states, (first, second) => first !== second);
}
