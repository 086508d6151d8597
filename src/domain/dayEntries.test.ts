import fc from 'fast-check';
import { buildPlanItem, buildReservation, buildTrip } from '../../test/support/builders';
import {
    buildTimedItem,
    dateArbitrary,
    parkArbitrary,
    timeArbitrary,
} from '../../test/support/dayPlans';
import { addDays } from './dates';
import { listEntriesByDay } from './dayEntries';
import type { PlanItem } from './planItem';
import type { Reservation } from './reservation';
import { convertToZone, createZonedTime } from './zonedTime';

fc.configureGlobal({ seed: 20_270_717, numRuns: 300 });

const PARK_TIME_ZONE = 'America/Los_Angeles';
const trip = buildTrip({ endDate: '2027-07-18' });

function listNamesByDay(items: PlanItem[], reservations: Reservation[]) {
    return listEntriesByDay(trip, items, reservations, PARK_TIME_ZONE).map((entries) =>
        entries.map(({ record }) => record.name),
    );
}

function buildTour(dateTime: string, timeZone = PARK_TIME_ZONE) {
    return buildReservation(trip, { name: 'Tour', at: { dateTime, timeZone } });
}

test('lists a reservation between the items before and after its time', () => {
    const items = [
        buildTimedItem(trip, { name: 'Dinner', startTime: '19:00' }),
        buildTimedItem(trip, { name: 'Breakfast', startTime: '07:00' }),
    ];
    expect(listNamesByDay(items, [buildTour('2027-07-17T14:00')])).toEqual([
        ['Breakfast', 'Tour', 'Dinner'],
        [],
    ]);
});

test('converts a reservation from another zone to the date and time of the park', () => {
    const tour = buildTour('2027-07-18T03:00', 'Europe/Berlin');
    expect(listEntriesByDay(trip, [], [tour], PARK_TIME_ZONE)).toMatchObject([
        [{ time: '18:00' }],
        [],
    ]);
});

test('lists a reservation without a time on its tripDayIndex', () => {
    const permit = buildReservation(trip, { name: 'Permit', tripDayIndex: 1 });
    expect(listNamesByDay([], [permit])).toEqual([[], ['Permit']]);
});

test('omits a reservation that has neither a time nor a tripDayIndex', () => {
    expect(listNamesByDay([], [buildReservation(trip)])).toEqual([[], []]);
});

test('omits a reservation outside the trip', () => {
    expect(listNamesByDay([], [buildTour('2027-07-16T23:59')])).toEqual([[], []]);
});

test('orders items with equal sortIndex independently of the input order', () => {
    const items = ['First', 'Second'].map((name) => buildPlanItem(trip, { name }));
    expect(listNamesByDay(items, [])).toEqual(listNamesByDay(items.toReversed(), []));
});

test('a reservation is on its park date whichever zone stores it', () => {
    const zoneArbitrary = fc.constantFrom('Europe/Berlin', 'Pacific/Kiritimati', 'Asia/Kolkata');
    fc.assert(
        fc.property(
            parkArbitrary,
            dateArbitrary,
            fc.nat(4),
            timeArbitrary,
            zoneArbitrary,
            ({ timeZone }, startDate, dayIndex, time, storedZone) => {
                const parkTime = createZonedTime(addDays(startDate, dayIndex), time, timeZone);
                const reservation = buildReservation(trip, {
                    at: convertToZone(parkTime, storedZone),
                });
                const dates = { startDate, endDate: addDays(startDate, 4) };
                const entriesByDay = listEntriesByDay(dates, [], [reservation], timeZone);
                expect(entriesByDay.findIndex((entries) => entries.length > 0)).toBe(dayIndex);
            },
        ),
    );
});
