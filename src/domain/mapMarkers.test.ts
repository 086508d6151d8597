import { MAP, MAP_MARKERS } from '../catalog/map';
import { findTappedMarker, MIN_MARKER_DISTANCE, separateMarkers, type Point } from './mapMarkers';

const getDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

describe('separateMarkers', () => {
    test('leaves distant markers unchanged', () => {
        const markers = [
            { parkId: 'acad', x: 0, y: 0 },
            { parkId: 'zion', x: 15, y: 0 },
        ];
        expect(separateMarkers(markers)).toEqual(markers);
    });

    test('separates markers at the same point', () => {
        const [first, second] = separateMarkers([
            { parkId: 'kica', x: 20, y: 20 },
            { parkId: 'sequ', x: 20, y: 20 },
        ]);
        expect(getDistance(first!, second!)).toBeCloseTo(MIN_MARKER_DISTANCE);
    });

    test('gives all markers of the bundled map the minimum distance', () => {
        const distances = MAP_MARKERS.flatMap((first, index) =>
            MAP_MARKERS.slice(index + 1).map((second) => getDistance(first, second)),
        );
        expect(Math.min(...distances)).toBeCloseTo(MIN_MARKER_DISTANCE, 1);
    });

    test('keeps each marker of the bundled map close to its park', () => {
        const shifts = MAP_MARKERS.map((marker) => getDistance(marker, MAP.points[marker.parkId]!));
        expect(Math.max(...shifts)).toBeLessThan(6);
    });
});

describe('findTappedMarker', () => {
    const markers = [
        { parkId: 'acad', x: 300, y: 40 },
        { parkId: 'kica', x: 30, y: 100 },
        { parkId: 'sequ', x: 30, y: 110 },
    ];

    test('returns the nearest marker', () => {
        expect(findTappedMarker(markers, { x: 33, y: 107 })?.parkId).toBe('sequ');
    });

    test('returns the close neighbor of a marker that is already selected', () => {
        expect(findTappedMarker(markers, { x: 33, y: 107 }, 'sequ')?.parkId).toBe('kica');
    });

    test('keeps a selected marker that has no close neighbor', () => {
        expect(findTappedMarker(markers, { x: 300, y: 40 }, 'acad')?.parkId).toBe('acad');
    });

    test('returns undefined without markers', () => {
        expect(findTappedMarker([], { x: 0, y: 0 })).toBeUndefined();
    });
});
