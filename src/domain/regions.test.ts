import { PARKS } from '../catalog/parks';
import { listRegionParks, REGIONS } from './regions';

test('assigns every park to exactly one region', () => {
    const regionParks = REGIONS.flatMap((region) => listRegionParks(PARKS, region));

    expect(regionParks.map(({ id }) => id).sort()).toEqual(PARKS.map(({ id }) => id).sort());
});

test.each(REGIONS)('has a park in %s', (region) => {
    expect(listRegionParks(PARKS, region)).not.toHaveLength(0);
});
