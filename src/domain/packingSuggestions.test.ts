import fc from 'fast-check';
import { buildReservation, buildTrip } from '../../test/support/builders';
import { buildPlannedHike, dateArbitrary, parkArbitrary } from '../../test/support/dayPlans';
import { getPark } from '../catalog/parks';
import { addDays, getMonth } from './dates';
import { listEntriesByDay } from './dayEntries';
import { suggestGear } from './packingSuggestions';
import type { PlanItem } from './planItem';
import type { Reservation } from './reservation';
import type { Trip } from './trip';

fc.configureGlobal({ seed: 20_270_722, numRuns: 300 });

const julyTrip = buildTrip();

const buildDayTrip = (parkId: string, date: string) =>
    buildTrip({ parkId, startDate: date, endDate: date });

function getSuggestions(trip: Trip, items: PlanItem[] = [], reservations: Reservation[] = []) {
    const park = getPark(trip.parkId);
    return suggestGear(
        park,
        trip,
        listEntriesByDay(trip, items, reservations, park.timeZone),
        reservations,
    );
}

test.each([
    ['deva', '2027-07-01', 'sun_hat', { kind: 'hot_days' }],
    ['yose', '2027-07-01', 'warm_layer', { kind: 'cool_nights' }],
    ['yose', '2027-01-15', 'winter_coat', { kind: 'freezing_nights' }],
    ['yose', '2027-01-15', 'rain_gear', { kind: 'wet_weather' }],
    ['yose', '2027-01-15', 'snow_boots', { kind: 'activity', activity: 'winter_sports' }],
    ['bisc', '2027-01-15', 'snorkel_gear', { kind: 'activity', activity: 'snorkeling' }],
    ['yell', '2027-07-01', 'bear_spray', { kind: 'park_guide' }],
] as const)('%s on %s suggests %s', (parkId, date, gearId, expectedReason) => {
    expect(getSuggestions(buildDayTrip(parkId, date)).get(gearId)).toEqual(expectedReason);
});

test.each([
    ['deva', '2027-07-01', 'warm_layer'],
    ['yose', '2027-07-01', 'bear_spray'],
    ['yose', '2027-07-01', 'snow_boots'],
    ['yose', '2027-07-01', 'tent'],
    ['voya', '2027-01-15', 'dry_bag'],
    ['jeff', '2027-07-01', 'hiking_shoes'],
    ['viis', '2027-07-01', 'sunscreen'],
] as const)('%s on %s does not suggest %s', (parkId, date, gearId) => {
    expect(getSuggestions(buildDayTrip(parkId, date)).has(gearId)).toBe(false);
});

test('a campsite reservation suggests a tent', () => {
    const campsite = buildReservation(julyTrip, { type: 'campsite' });
    expect(getSuggestions(julyTrip, [], [campsite]).get('tent')).toEqual({ kind: 'campsite' });
});

test.each([
    ['Sentinel Dome', '19:30', 'headlamp'],
    ['Half Dome', null, 'headlamp'],
    ['Half Dome', null, 'hiking_permit'],
    ['Four Mile Trail', null, 'trekking_poles'],
] as const)('%s with startTime %s suggests %s', (hikeName, startTime, gearId) => {
    const items = [buildPlannedHike(julyTrip, hikeName, { startTime })];
    expect(getSuggestions(julyTrip, items).get(gearId)).toEqual({ kind: 'hike', hikeName });
});

test('a short hike in daylight suggests no headlamp', () => {
    const items = [buildPlannedHike(julyTrip, 'Sentinel Dome', { startTime: '10:00' })];
    expect(getSuggestions(julyTrip, items).has('headlamp')).toBe(false);
});

test('suggests a winter coat exactly when a month of the trip has a freezing low', () => {
    fc.assert(
        fc.property(parkArbitrary, dateArbitrary, fc.nat(27), (park, startDate, nightCount) => {
            const endDate = addDays(startDate, nightCount);
            const lowsF = [startDate, endDate].map(
                (date) => park.climate.lowF[getMonth(date) - 1]!,
            );
            const suggestions = getSuggestions(buildTrip({ parkId: park.id, startDate, endDate }));
            expect(suggestions.has('winter_coat')).toBe(Math.min(...lowsF) <= 32);
        }),
    );
});
