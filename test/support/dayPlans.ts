import fc from 'fast-check';
import { getPark, PARKS } from '../../src/catalog/parks';
import { addDays } from '../../src/domain/dates';
import { getTimeSortIndex } from '../../src/domain/dayEntries';
import type { PlanItem } from '../../src/domain/planItem';
import type { Trip } from '../../src/domain/trip';
import { buildPlanItem } from './builders';

/** Month ends, a leap day, a year end and US daylight-saving changes. */
const BOUNDARY_DATES = [
    '2027-02-28',
    '2027-03-14',
    '2027-04-30',
    '2027-11-07',
    '2027-12-31',
    '2028-02-29',
    '2028-03-12',
    '2028-11-05',
];

export const dateArbitrary = fc.oneof(
    fc
        .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -2, max: 1 }))
        .map(([date, dayCount]) => addDays(date, dayCount)),
    fc.nat(3 * 365).map((dayCount) => addDays('2027-01-01', dayCount)),
);

export const parkArbitrary = fc.constantFrom(...PARKS);

export const timeArbitrary = fc
    .tuple(fc.nat(23), fc.constantFrom('00', '30', '59'))
    .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);

/** Returns an item that is sorted at its `startTime`. */
export function buildTimedItem(trip: Trip, fields: Partial<PlanItem>): PlanItem {
    return buildPlanItem(trip, {
        sortIndex: getTimeSortIndex(fields.startTime ?? null),
        ...fields,
    });
}

export function getHike(parkId: string, name: string) {
    return getPark(parkId).hikes.find((hike) => hike.name === name)!;
}

export function buildPlannedHike(trip: Trip, name: string, fields: Partial<PlanItem> = {}) {
    const catalogId = getHike(trip.parkId, name).id;
    return buildTimedItem(trip, { kind: 'hike', catalogId, name, ...fields });
}
