import { type GeoPermissibleObjects, type GeoProjection, geoStream } from 'd3-geo';

type Point = [x: number, y: number];

/** Points nearer than this to the previous one are dropped, in map units. */
const MIN_SEGMENT_LENGTH = 0.8;

export function roundCoordinate(value: number): number {
    return Math.round(value * 10) / 10;
}

/** Returns each ring or line of `geometry`, projected, rounded and simplified. */
function projectLines(geometry: GeoPermissibleObjects, projection: GeoProjection): Point[][] {
    const lines: Point[][] = [];
    let line: Point[] = [];
    const collector = {
        point(x: number, y: number): void {
            const previous = line.at(-1);
            if (!previous || Math.hypot(x - previous[0], y - previous[1]) >= MIN_SEGMENT_LENGTH) {
                line.push([roundCoordinate(x), roundCoordinate(y)]);
            }
        },
        lineStart(): void {
            line = [];
        },
        lineEnd(): void {
            lines.push(line);
        },
        polygonStart(): void {},
        polygonEnd(): void {},
    };
    geoStream(geometry, projection.stream(collector));
    return lines;
}

/** Formats `points` as one absolute move followed by relative line segments. */
function formatLine(points: Point[]): string {
    const [start, ...offsets] = points.map(([x, y], index) => {
        const [previousX, previousY] = points[index - 1] ?? [0, 0];
        return `${roundCoordinate(x - previousX)} ${roundCoordinate(y - previousY)}`;
    });
    return `M${start}l${offsets.join(' ')}`.replaceAll(' -', '-');
}

/** Returns SVG path data for polygons, without the islands that are too small to draw. */
export function createPolygonPath(
    geometry: GeoPermissibleObjects,
    projection: GeoProjection,
): string {
    return projectLines(geometry, projection)
        .filter((ring) => ring.length >= 3)
        .map((ring) => `${formatLine(ring)}Z`)
        .join('');
}

export function createLinePath(geometry: GeoPermissibleObjects, projection: GeoProjection): string {
    return projectLines(geometry, projection)
        .filter((line) => line.length >= 2)
        .map(formatLine)
        .join('');
}
