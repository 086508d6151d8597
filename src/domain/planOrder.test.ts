import fc from 'fast-check';
import { buildPlanItem, buildReservation, buildTrip } from '../../test/support/builders';
import { buildTimedItem, timeArbitrary } from '../../test/support/dayPlans';
import { listEntriesByDay, type DayEntry } from './dayEntries';
import type { PlanItem } from './planItem';
import { assignSortIndexes, positionItem } from './planOrder';
import type { Reservation } from './reservation';
import { createZonedTime } from './zonedTime';

fc.configureGlobal({ seed: 20_270_719, numRuns: 300 });

const TIME_ZONE = 'America/Los_Angeles';
const trip = buildTrip();
const breakfast = buildTimedItem(trip, { name: 'Breakfast', startTime: '07:00' });
const dinner = buildTimedItem(trip, { name: 'Dinner', startTime: '19:00' });

const listEntries = (items: PlanItem[], reservations: Reservation[] = []) =>
    listEntriesByDay(trip, items, reservations, TIME_ZONE)[0]!;
const listNames = (entries: DayEntry[]) => entries.map(({ record }) => record.name);

function buildTour(time: string | null) {
    const at = time === null ? null : createZonedTime(trip.startDate, time, TIME_ZONE);
    return buildReservation(trip, { name: 'Tour', at, tripDayIndex: 0 });
}

test('appends a new item without a time', () => {
    const entries = positionItem(listEntries([breakfast, dinner]), buildPlanItem(trip), null);
    expect(listNames(entries)).toEqual(['Breakfast', 'Dinner', 'Picnic']);
});

test('inserts a new item with a time in time order', () => {
    const picnic = buildPlanItem(trip, { startTime: '12:00' });
    const entries = positionItem(listEntries([breakfast, dinner]), picnic, null);
    expect(listNames(entries)).toEqual(['Breakfast', 'Picnic', 'Dinner']);
});

test('moves an item whose changed time is out of order', () => {
    const entries = positionItem(
        listEntries([breakfast, dinner]),
        { ...breakfast, startTime: '20:00' },
        null,
    );
    expect(listNames(entries)).toEqual(['Dinner', 'Breakfast']);
});

test('keeps the index of an item whose new time is in order', () => {
    const picnic = buildPlanItem(trip);
    const swim = buildPlanItem(trip, { name: 'Swim', sortIndex: 1 });
    const entries = positionItem(
        listEntries([picnic, swim]),
        { ...picnic, startTime: '12:00' },
        null,
    );
    expect(listNames(entries)).toEqual(['Picnic', 'Swim']);
});

test('keeps a manual order when an item is saved with the same time', () => {
    const entries = positionItem(
        listEntries([breakfast, { ...dinner, sortIndex: 0 }]),
        dinner,
        null,
    );
    expect(listNames(entries)).toEqual(['Dinner', 'Breakfast']);
});

test('a reservation that is added later sorts between timed items', () => {
    const items = assignSortIndexes(
        listEntries([
            { ...breakfast, sortIndex: 0 },
            { ...dinner, sortIndex: 1 },
        ]),
    );
    expect(listNames(listEntries(items, [buildTour('14:00')]))).toEqual([
        'Breakfast',
        'Tour',
        'Dinner',
    ]);
});

test('the assigned sort indexes reproduce every sequence of moves', () => {
    const timesArbitrary = fc.array(
        fc.oneof(timeArbitrary, fc.constantFrom(null, '00:00', '12:00')),
        { minLength: 1, maxLength: 5 },
    );
    const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1 });
    fc.assert(
        fc.property(
            timesArbitrary,
            timesArbitrary,
            movesArbitrary,
            (itemTimes, tourTimes, moves) => {
                const reservations = tourTimes.map(buildTour);
                let items = itemTimes.map((startTime) => buildTimedItem(trip, { startTime }));
                for (const [itemIndex, toIndex] of moves) {
                    const entries = listEntries(items, reservations);
                    const expected = positionItem(
                        entries,
                        items[itemIndex % items.length]!,
                        toIndex % entries.length,
                    );
                    items = assignSortIndexes(expected);
                    expect(listEntries(items, reservations).map(({ id }) => id)).toEqual(
                        expected.map(({ id }) => id),
                    );
                }
            },
        ),
    );
});
