import fc from 'fast-check';
import { dateArbitrary, parkArbitrary } from '../../test/support/dayPlans';
import { getPark } from '../catalog/parks';
import { addDays } from './dates';
import { getMoon, type MoonPhase } from './moon';

fc.configureGlobal({ seed: 20_270_802, numRuns: 300 });

const PHASE_CYCLE: MoonPhase[] = [
    'new',
    'waxing_crescent',
    'first_quarter',
    'waxing_gibbous',
    'full',
    'waning_gibbous',
    'last_quarter',
    'waning_crescent',
];

test('the moon is new on the date of the 2024 solar eclipse', () => {
    expect(getMoon(getPark('hosp'), '2024-04-08').phase).toBe('new');
});

test('the moon is full on the date of the November 2022 lunar eclipse', () => {
    expect(getMoon(getPark('yose'), '2022-11-08').phase).toBe('full');
});

test('a new moon at 10:05 UTC is on the previous date in American Samoa', () => {
    expect(getMoon(getPark('acad'), '2027-08-02').phase).toBe('new');
    expect(getMoon(getPark('npsa'), '2027-08-01').phase).toBe('new');
});

test('a full moon sets near sunrise and rises near sunset', () => {
    expect(getMoon(getPark('yose'), '2027-07-18').events).toEqual([
        { kind: 'set', time: '05:43' },
        { kind: 'rise', time: '20:36' },
    ]);
});

test('an Arctic summer full moon neither rises nor sets', () => {
    expect(getMoon(getPark('gaar'), '2027-06-18').events).toEqual([]);
});

test('the phase advances by at most one step a day', () => {
    fc.assert(
        fc.property(parkArbitrary, dateArbitrary, (park, date) => {
            const { phase } = getMoon(park, date);
            const nextPhase = PHASE_CYCLE[(PHASE_CYCLE.indexOf(phase) + 1) % PHASE_CYCLE.length];
            expect([phase, nextPhase]).toContain(getMoon(park, addDays(date, 1)).phase);
        }),
    );
});

test('south of 60°N, moonrise and moonset alternate across consecutive days', () => {
    fc.assert(
        fc.property(
            parkArbitrary.filter(({ lat }) => lat < 60),
            dateArbitrary,
            (park, date) => {
                const kinds = [-1, 0, 1]
                    .flatMap((dayCount) => getMoon(park, addDays(date, dayCount)).events)
                    .map(({ kind }) => kind);
                expect(kinds.length).toBeGreaterThanOrEqual(5);
                expect(kinds.join()).not.toMatch(/rise,rise|set,set/);
            },
        ),
    );
});
