import { parseSeasonRange } from './seasonRange';

test.each([
    ['July to September', { from: '07-01', to: '09-30' }],
    ['Late May to mid-October', { from: '05-01', to: '10-31' }],
    ['November to February', { from: '11-01', to: '02-29' }],
])('rounds "%s" out to whole months', (season, expectedRange) => {
    expect(parseSeasonRange(season)).toEqual(expectedRange);
});

test.each(['All year', 'Summer', 'All year; reservations May to October'])(
    'returns no range for "%s"',
    (season) => {
        expect(parseSeasonRange(season)).toBeUndefined();
    },
);
