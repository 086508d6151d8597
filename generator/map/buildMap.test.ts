/**
 * The "umd" export condition selects a build of d3-geo that Jest can load without a transform.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["node", "umd"]}
 */
import { buildMap } from './buildMap';

test.each([
    { stateCode: 'AK', lat: 63, lon: -151, minX: 1, maxX: 79 },
    { stateCode: 'HI', lat: 19.5, lon: -155.5, minX: 85, maxX: 147 },
    { stateCode: 'AS', lat: -14.3, lon: -170.7, minX: 153, maxX: 247 },
    { stateCode: 'VI', lat: 18.34, lon: -64.74, minX: 253, maxX: 333 },
])('places a park in $stateCode in its inset', ({ stateCode, lat, lon, minX, maxX }) => {
    const { points } = buildMap([{ id: 'park', states: [stateCode], lat, lon }]);

    expect(points.park?.x).toBeGreaterThan(minX);
    expect(points.park?.x).toBeLessThan(maxX);
    expect(points.park?.y).toBeGreaterThan(218);
});

test('projects a park in Washington to the upper left corner', () => {
    const { points } = buildMap([{ id: 'park', states: ['WA'], lat: 48, lon: -123 }]);

    expect(points.park?.x).toBeLessThan(50);
    expect(points.park?.y).toBeLessThan(30);
});

test('rejects a coordinate outside the frame of its state', () => {
    expect(() => buildMap([{ id: 'park', states: ['HI'], lat: 39, lon: -111 }])).toThrow(
        'park: lat 39, lon -111 is outside',
    );
});

test('keeps the map under 40 kB', () => {
    expect(JSON.stringify(buildMap([])).length).toBeLessThan(40_000);
});
