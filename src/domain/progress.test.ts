import { buildVisit } from '../../test/support/builders';
import { getPark, PARKS } from '../catalog/parks';
import { computeProgress } from './progress';

test('counts a park with return visits once', () => {
    const visits = { arch: buildVisit({ visitedOn: '1974', returnVisitDates: ['2020', '2024'] }) };

    expect(computeProgress(PARKS, visits)).toEqual({
        visitCount: 1,
        parkCount: 63,
        remainingCount: 62,
        fraction: 1 / 63,
    });
});

test('ignores a visit to a park outside the given parks', () => {
    expect(computeProgress([getPark('zion')], { arch: buildVisit() }).visitCount).toBe(0);
});
