import { getPark } from '../catalog/parks';
import type { Park } from './park';
import type { ParkResult } from './parkSearch';
import { sortResultsByState, sortResultsByVisitors, sortStateCodes } from './parkSort';

function buildResult(parkId: string, fields: Partial<Park> = {}, rank = 0): ParkResult {
    return { park: { ...getPark(parkId), ...fields }, rank };
}

const getParkIds = (results: ParkResult[]) => results.map(({ park }) => park.id);

test('orders state codes by their translated names', () => {
    const germanNames = { CA: 'Kalifornien', CO: 'Colorado', VI: 'Amerikanische Jungferninseln' };
    expect(sortStateCodes(germanNames, 'de')).toEqual(['VI', 'CO', 'CA']);
});

test('sorts by state and keeps the name order within a state', () => {
    const results = ['arch', 'dena', 'zion'].map((parkId) => buildResult(parkId));
    expect(getParkIds(sortResultsByState(results, ['AK', 'UT']))).toEqual(['dena', 'arch', 'zion']);
});

test('sorts the most visited park first', () => {
    const results = [
        buildResult('arch', { annualVisitors: 1 }),
        buildResult('zion', { annualVisitors: 2 }),
    ];
    expect(getParkIds(sortResultsByVisitors(results))).toEqual(['zion', 'arch']);
});

test('sorts by search rank before the sort order', () => {
    const results = [
        buildResult('arch', { annualVisitors: 1 }, 0),
        buildResult('zion', { annualVisitors: 2 }, 1),
    ];
    expect(getParkIds(sortResultsByVisitors(results))).toEqual(['arch', 'zion']);
});
