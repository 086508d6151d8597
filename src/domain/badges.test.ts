import { buildVisit } from '../../test/support/builders';
import { getPark } from '../catalog/parks';
import {
    DEFAULT_BADGE_QUERY,
    listBadgeParkIds,
    listEarnedParkIds,
    type BadgeQuery,
} from './badges';

const PARKS = ['acad', 'arch', 'deva', 'yell', 'zion'].map(getPark);
const VISITS = {
    arch: buildVisit({ parkId: 'arch', visitedOn: '2026-04-18' }),
    deva: buildVisit({ parkId: 'deva', visitedOn: null }),
    yell: buildVisit({ parkId: 'yell', visitedOn: '1998', returnVisitDates: ['2027'] }),
};

test.each<[Partial<BadgeQuery>, string[]]>([
    [{}, ['acad', 'arch', 'deva', 'yell', 'zion']],
    [{ visitStatus: 'visited' }, ['arch', 'deva', 'yell']],
    [{ visitStatus: 'unvisited', sortOrder: 'newest' }, ['acad', 'zion']],
    [{ sortOrder: 'newest' }, ['arch', 'yell', 'deva', 'acad', 'zion']],
    [{ sortOrder: 'oldest' }, ['deva', 'yell', 'arch', 'acad', 'zion']],
    [{ region: 'southwest', sortOrder: 'oldest' }, ['arch', 'zion']],
])('lists the badges for %j', (query, expectedParkIds) => {
    expect(listBadgeParkIds(PARKS, VISITS, { ...DEFAULT_BADGE_QUERY, ...query })).toEqual(
        expectedParkIds,
    );
});

test('orders visits with the same date by their creation', () => {
    const visits = {
        arch: buildVisit({ parkId: 'arch', visitedOn: '2026', createdAt: '2027-01-02T00:00:00Z' }),
        zion: buildVisit({ parkId: 'zion', visitedOn: '2026', createdAt: '2027-01-01T00:00:00Z' }),
    };

    expect(listEarnedParkIds(visits)).toEqual(['zion', 'arch']);
});
