import fc from 'fast-check';
import { buildPlanItem, buildTrip } from '../../test/support/builders';
import {
    buildPlannedHike,
    dateArbitrary,
    getHike,
    parkArbitrary,
} from '../../test/support/dayPlans';
import { getPark } from '../catalog/parks';
import { createItemEntry } from './dayEntries';
import { getDaylight } from './daylight';
import { getDaylightWarnings, getLatestStartMs } from './daylightWarnings';
import type { PlanItem } from './planItem';
import { getLocalTime, toZonedTime } from './zonedTime';

fc.configureGlobal({ seed: 20_270_721, numRuns: 300 });

const trip = buildTrip();
const yosemite = getPark('yose');
/** From 05:50 to 20:18. */
const julyDaylight = getDaylight(yosemite, '2027-07-18');

/** A hike of 90 minutes. */
const buildShortHike = (startTime: string | null) =>
    buildPlannedHike(trip, 'Sentinel Dome', { startTime });

function listWarnings(items: PlanItem[], daylight = julyDaylight, park = yosemite) {
    const warnings = getDaylightWarnings(items.map(createItemEntry), park, daylight);
    return items.map(({ id }) => warnings.get(id));
}

test.each([
    ['05:00', 'before_sunrise'],
    ['18:18', undefined],
    ['18:19', 'near_sunset'],
    ['18:48', 'near_sunset'],
    ['18:49', 'after_sunset'],
    ['23:30', 'after_sunset'],
])('a 90-minute hike at %s has the warning %s', (startTime, expected) => {
    expect(listWarnings([buildShortHike(startTime)])).toEqual([expected]);
});

test('an untimed hike that is longer than the daylight ends after sunset', () => {
    const daylight = getDaylight(yosemite, '2027-10-05');
    expect(listWarnings([buildPlannedHike(trip, 'Half Dome')], daylight)).toEqual(['after_sunset']);
});

test('an untimed hike starts when the previous hike ends', () => {
    expect(listWarnings([buildShortHike('18:00'), buildShortHike(null)])).toEqual([
        undefined,
        'after_sunset',
    ]);
});

test('a note has no warning', () => {
    expect(listWarnings([buildPlanItem(trip, { startTime: '23:00' })])).toEqual([undefined]);
});

test('a hike that is not in the guide has no warning', () => {
    expect(listWarnings([{ ...buildShortHike('23:00'), catalogId: 'removed' }])).toEqual([
        undefined,
    ]);
});

test('a hike that ends before a sunset after midnight has no warning', () => {
    const daylight = getDaylight(getPark('dena'), '2027-06-21');
    expect(listWarnings([buildShortHike('22:00')], daylight)).toEqual([undefined]);
});

test.each([
    ['2027-06-21', undefined],
    ['2027-12-21', 'polar_night'],
])('an Arctic hike on %s has the warning %s', (date, expected) => {
    expect(listWarnings([buildShortHike('23:00')], getDaylight(getPark('gaar'), date))).toEqual([
        expected,
    ]);
});

test('a hike that is longer than the daylight has no latest start', () => {
    expect(
        getLatestStartMs(getHike('yose', 'Half Dome'), getDaylight(yosemite, '2027-12-21')),
    ).toBeNull();
});

test('a hike at its latest start has no warning', () => {
    fc.assert(
        fc.property(parkArbitrary, dateArbitrary, fc.nat(11), (park, date, hikeIndex) => {
            const hike = park.hikes[hikeIndex];
            const daylight = getDaylight(park, date);
            const startMs = hike && getLatestStartMs(hike, daylight);
            fc.pre(hike !== undefined && typeof startMs === 'number');
            const startTime = getLocalTime(toZonedTime(startMs, park.timeZone));
            const item = buildPlanItem(trip, { kind: 'hike', catalogId: hike.id, startTime });
            expect(listWarnings([item], daylight, park)).toEqual([undefined]);
        }),
    );
});
