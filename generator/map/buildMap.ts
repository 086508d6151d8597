import { geoAlbers, geoAzimuthalEqualArea, geoCentroid, type GeoProjection } from 'd3-geo';
import type { MultiPolygon } from 'geojson';

import type { Point } from '../../src/domain/mapMarkers';
import type { Park } from '../../src/domain/park';
import { ContentError } from '../common/ContentError';
import { type Bounds, getLand, getStateBorders } from './atlas';
import { createLinePath, createPolygonPath, roundCoordinate } from './compactPath';

type InsetStateCode = 'AK' | 'HI' | 'AS' | 'VI';
type ParkLocation = Pick<Park, 'id' | 'states' | 'lat' | 'lon'>;

interface Frame extends Point {
    width: number;
    height: number;
}

interface Panel {
    frame: Frame;
    projection: GeoProjection;
    landPath: string;
}

/** The format of map.json. All paths, frames and points share one coordinate space. */
export interface ParkMap {
    width: number;
    height: number;
    landPath: string;
    borderPath: string;
    insets: (Frame & { stateCode: InsetStateCode; landPath: string })[];
    points: Record<string, Point>;
}

const MAP_WIDTH = 334;
const INSET_TOP = 218;
const INSET_HEIGHT = 66;
/** Keeps the marker of a coastal park inside its frame. */
const FRAME_PADDING = 7;

const MAINLAND_FRAME: Frame = { x: 0, y: 0, width: MAP_WIDTH, height: 214 };
const MAINLAND_BOUNDS: Bounds = { west: -126, east: -66, south: 24, north: 50 };

// The bounds omit remote islands, which would shrink the islands that have a park.
const INSETS: { stateCode: InsetStateCode; x: number; width: number; bounds: Bounds }[] = [
    { stateCode: 'AK', x: 1, width: 78, bounds: { west: -172, east: -129, south: 52, north: 72 } },
    { stateCode: 'HI', x: 85, width: 62, bounds: { west: -161, east: -154, south: 18, north: 23 } },
    {
        stateCode: 'AS',
        x: 153,
        width: 94,
        bounds: { west: -171, east: -170, south: -15, north: -14 },
    },
    {
        stateCode: 'VI',
        x: 253,
        width: 80,
        bounds: { west: -65.1, east: -64, south: 18, north: 19 },
    },
];

function createPanel(land: MultiPolygon, projection: GeoProjection, frame: Frame): Panel {
    projection.fitExtent(
        [
            [frame.x + FRAME_PADDING, frame.y + FRAME_PADDING],
            [frame.x + frame.width - FRAME_PADDING, frame.y + frame.height - FRAME_PADDING],
        ],
        land,
    );
    return { frame, projection, landPath: createPolygonPath(land, projection) };
}

function createInsetPanel(bounds: Bounds, frame: Frame): Panel {
    const land = getLand(bounds);
    const [centerLon, centerLat] = geoCentroid(land);
    return createPanel(land, geoAzimuthalEqualArea().rotate([-centerLon, -centerLat]), frame);
}

function isInFrame([x, y]: [number, number], frame: Frame): boolean {
    return (
        x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height
    );
}

function projectPark({ id, lat, lon }: ParkLocation, { frame, projection }: Panel): Point {
    const position = projection([lon, lat]);
    if (!position || !isInFrame(position, frame)) {
        throw new ContentError([`${id}: lat ${lat}, lon ${lon} is outside the park's map frame`]);
    }
    return { x: roundCoordinate(position[0]), y: roundCoordinate(position[1]) };
}

/** Projects the lower 48 states above a row of four insets, and places `parks` on them. */
export function buildMap(parks: ParkLocation[]): ParkMap {
    const mainland = createPanel(getLand(MAINLAND_BOUNDS), geoAlbers(), MAINLAND_FRAME);
    const insets = INSETS.map(({ stateCode, x, width, bounds }) => ({
        stateCode,
        ...createInsetPanel(bounds, { x, y: INSET_TOP, width, height: INSET_HEIGHT }),
    }));
    const findPanel = (park: ParkLocation): Panel =>
        insets.find(({ stateCode }) => park.states.includes(stateCode)) ?? mainland;

    return {
        width: MAP_WIDTH,
        // The extra unit leaves room for the frames' stroke.
        height: INSET_TOP + INSET_HEIGHT + 1,
        landPath: mainland.landPath,
        borderPath: createLinePath(getStateBorders(), mainland.projection),
        insets: insets.map(({ stateCode, frame, landPath }) => ({ stateCode, ...frame, landPath })),
        points: Object.fromEntries(
            parks.map((park) => [park.id, projectPark(park, findPanel(park))]),
        ),
    };
}
