import { getPark } from '../catalog/parks';
import { getComingSeason, listBestParksInSeason } from './seasons';

const buildPark = (bestMonths: number[], annualVisitors = 1) => ({
    ...getPark('yose'),
    bestMonths,
    annualVisitors,
});

test.each([
    ['2027-01-31', 'winter'],
    ['2027-03-12', 'spring'],
    ['2027-05-01', 'summer'],
    ['2027-08-31', 'fall'],
    ['2027-11-15', 'winter'],
])('the coming season on %s is %s', (today, expectedSeason) => {
    expect(getComingSeason(today)).toBe(expectedSeason);
});

test('excludes a park with one best month in the season', () => {
    expect(listBestParksInSeason([buildPark([5, 6, 7])], 'spring')).toEqual([]);
});

test('lists the most visited park of the season first', () => {
    const quietPark = buildPark([12, 1, 2], 100);
    const busyPark = buildPark([12, 1], 900);
    expect(listBestParksInSeason([quietPark, busyPark], 'winter')).toEqual([busyPark, quietPark]);
});
