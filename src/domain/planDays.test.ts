import fc from 'fast-check';
import { buildPlanItem, buildTrip } from '../../test/support/builders';
import { dateArbitrary } from '../../test/support/dayPlans';
import { addDays } from './dates';
import { listEntriesByDay } from './dayEntries';
import { getInitialDayIndex, listUnscheduledItems, realignPlanItems } from './planDays';
import { MAX_TRIP_DAYS } from './trip';

fc.configureGlobal({ seed: 20_270_720, numRuns: 300 });

const trip = buildTrip({ startDate: '2027-07-17', endDate: '2027-07-21' });

test.each([
    ['before', '2027-07-16', 0],
    ['during', '2027-07-19', 2],
    ['on the last day of', '2027-07-21', 4],
    ['after', '2027-07-22', 0],
])('the initial day %s the trip (%s) has index %i', (_phase, today, expected) => {
    expect(getInitialDayIndex(trip, today)).toBe(expected);
});

test('moving the whole trip keeps every dayIndex', () => {
    const dates = { startDate: '2027-08-01', endDate: '2027-08-05' };
    expect(realignPlanItems([buildPlanItem(trip, { dayIndex: 2 })], trip, dates)).toEqual([]);
});

test('an item before a later startDate becomes unscheduled', () => {
    const dates = { ...trip, startDate: '2027-07-18' };
    const items = realignPlanItems([buildPlanItem(trip, { dayIndex: 0 })], trip, dates);
    expect(listUnscheduledItems(dates, items)).toHaveLength(1);
});

test('changing only startDate keeps the calendar date of each remaining item', () => {
    fc.assert(
        fc.property(dateArbitrary, fc.nat(20), fc.nat(20), (itemDate, dayIndex, expectedIndex) => {
            const previousDates = { startDate: addDays(itemDate, -dayIndex), endDate: itemDate };
            const dates = { startDate: addDays(itemDate, -expectedIndex), endDate: itemDate };
            const item = buildPlanItem(trip, { dayIndex });
            const [realignedItem = item] = realignPlanItems([item], previousDates, dates);
            expect(realignedItem.dayIndex).toBe(expectedIndex);
        }),
    );
});

test('every item is listed exactly once for any trip length', () => {
    fc.assert(
        fc.property(
            dateArbitrary,
            fc.nat(MAX_TRIP_DAYS - 1),
            fc.array(fc.nat(80)),
            (startDate, nightCount, dayIndexes) => {
                const dates = { startDate, endDate: addDays(startDate, nightCount) };
                const items = dayIndexes.map((dayIndex) => buildPlanItem(trip, { dayIndex }));
                const listedItems = [
                    ...listEntriesByDay(dates, items, [], 'UTC').flat(),
                    ...listUnscheduledItems(dates, items),
                ];
                expect(listedItems.map(({ id }) => id).sort()).toEqual(
                    items.map(({ id }) => id).sort(),
                );
            },
        ),
    );
});
