import { PARKS } from '../catalog/parks';
import { estimateHikeDurationMin } from './hikeDuration';

const hike = { id: 'test-hike', distanceMi: 4, difficulty: 'strenuous' } as const;

test('allows 30 minutes a mile and an hour per 1,000 ft of gain', () => {
    expect(estimateHikeDurationMin({ ...hike, elevationGainFt: 2000 })).toBe(240);
});

test('rounds up to a quarter of an hour', () => {
    expect(estimateHikeDurationMin({ ...hike, elevationGainFt: 10 })).toBe(135);
});

test('assumes a gain from the difficulty when elevationGainFt is absent', () => {
    expect(estimateHikeDurationMin(hike)).toBe(195);
});

test.each([
    ['cany-horseshoe-canyon-to-the-great-gallery', 'five hours or more', 5],
    ['cave-slaughter-canyon-trail', 'seven hours each way', 14],
    ['grsa-star-dune', 'six to nine hours', 9],
])('%s takes the duration of its summary, "%s"', (hikeId, statement, hourCount) => {
    const catalogHike = PARKS.flatMap(({ hikes }) => hikes).find(({ id }) => id === hikeId)!;
    expect(catalogHike.summary).toContain(statement);
    expect(estimateHikeDurationMin(catalogHike)).toBe(hourCount * 60);
});
