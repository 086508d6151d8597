import { separateMarkers, type Point } from '../domain/mapMarkers';
import mapJson from './data/map.json';

interface MapInset extends Point {
    stateCode: 'AK' | 'HI' | 'AS' | 'VI';
    width: number;
    height: number;
    landPath: string;
}

interface MapGeometry {
    width: number;
    height: number;
    landPath: string;
    borderPath: string;
    insets: MapInset[];
    /** The projected location of each park, by `parkId`. */
    points: Record<string, Point>;
}

/** Projected at build time. All paths, frames and points share one coordinate space. */
export const MAP = mapJson as MapGeometry;

export const MAP_MARKERS = separateMarkers(
    Object.entries(MAP.points).map(([parkId, point]) => ({ parkId, ...point })),
);
