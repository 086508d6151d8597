import fc from 'fast-check';
import type { UserData } from '../../src/domain/changeSet';
import { addDays } from '../../src/domain/dates';
import { ENTRY_MODES } from '../../src/domain/fees';
import { PACKING_CATEGORIES } from '../../src/domain/packingItem';
import { BOOKING_OFFSETS_MIN } from '../../src/domain/reminderOffsets';
import { RESERVATION_TYPES } from '../../src/domain/reservation';
import { MAX_TRIP_DAYS, type Trip } from '../../src/domain/trip';
import {
    buildPackingItem,
    buildPlanItem,
    buildReservation,
    buildTrip,
    buildVisit,
} from './builders';

// Keys and timestamps come from small sets, so that two generated data sets conflict often.
const parkId = fc.constantFrom('acad', 'yell', 'yose', 'zion');
const instant = fc.integer({ min: 1, max: 3 }).map((day) => `2027-01-0${day}T00:00:00.000Z`);
const timestamps = { createdAt: instant, updatedAt: instant };

// The record schemas replace NUL, so no stored text contains it.
const text = fc.oneof(fc.string({ maxLength: 20 }), fc.string({ unit: 'binary', maxLength: 20 }));
const name = text.map((value) => value.trim() || 'Name');
const localDate = fc.nat(1500).map((dayCount) => addDays('2025-01-01', dayCount));
const partialDate = fc
    .tuple(localDate, fc.constantFrom(4, 7, 10))
    .map(([date, length]) => date.slice(0, length));
const zonedTime = fc.record({
    dateTime: localDate.map((date) => `${date}T02:30`),
    timeZone: fc.constantFrom('America/Denver', 'Europe/Berlin', 'Pacific/Pago_Pago', 'UTC'),
});

const trip = fc
    .record({
        id: createIdArbitrary('a'),
        parkId,
        title: name,
        startDate: localDate,
        nightCount: fc.nat(MAX_TRIP_DAYS - 1),
        notes: text,
        party: fc.option(
            fc.record({
                adultCount: fc.integer({ min: 1, max: 15 }),
                childCount: fc.nat(15),
                isUsResident: fc.boolean(),
                entryMode: fc.constantFrom(...ENTRY_MODES),
                hasPass: fc.boolean(),
            }),
        ),
        isVisitPromptDismissed: fc.boolean(),
        ...timestamps,
    })
    .map(({ nightCount, ...fields }) =>
        buildTrip({ ...fields, endDate: addDays(fields.startDate, nightCount) }),
    );

const reservationFields = fc.record({
    id: createIdArbitrary('b'),
    type: fc.constantFrom(...RESERVATION_TYPES),
    name,
    confirmation: text,
    at: fc.option(zonedTime),
    opensAt: fc.option(zonedTime),
    reminderOffsetsMin: fc.subarray([...BOOKING_OFFSETS_MIN]),
    notes: text,
    // With a rule of the catalog, the app would recompute the following fields.
    bookingRuleId: fc.constantFrom(null, 'discontinued-rule'),
    tripDayIndex: fc.option(fc.nat(MAX_TRIP_DAYS - 1)),
    arrivalDate: fc.option(localDate),
    opensOn: fc.option(localDate),
    closesOn: fc.option(localDate),
    isEstimate: fc.boolean(),
    ...timestamps,
});

const planItemFields = fc.record({
    id: createIdArbitrary('c'),
    dayIndex: fc.nat(MAX_TRIP_DAYS - 1),
    sortIndex: fc.nat(),
    name: text,
    startTime: fc.constantFrom(null, '00:00', '23:59'),
    ...timestamps,
});

const packingItemFields = fc
    .record({
        id: createIdArbitrary('d'),
        name: text,
        category: fc.constantFrom(...PACKING_CATEGORIES),
        isPacked: fc.boolean(),
        isRemoved: fc.boolean(),
        ...timestamps,
    })
    .map((fields) => {
        const suggestionId = [null, 'headlamp', 'headlamp'][Number(fields.id.at(-1)) % 3];
        return { ...fields, suggestionId };
    });

/** Generates any set of records that the app can store. */
export const userDataArbitrary: fc.Arbitrary<UserData> = fc
    .uniqueArray(trip, { selector: getId, minLength: 1, maxLength: 3 })
    .chain((trips) =>
        fc.record({
            trips: fc.constant(trips),
            reservations: createChildrenArbitrary(trips, reservationFields, buildReservation),
            visits: createVisitsArbitrary(trips),
            planItems: createChildrenArbitrary(trips, planItemFields, buildPlanItem),
            packingItems: createPackingItemsArbitrary(trips),
        }),
    );

function createIdArbitrary(hexDigit: string) {
    return fc.nat(5).map((index) => `${hexDigit}000000${index}-0000-4000-8000-00000000000${index}`);
}

function createChildrenArbitrary<Fields, Child extends { id: string }>(
    trips: Trip[],
    fields: fc.Arbitrary<Fields>,
    buildChild: (trip: Trip, fields: Fields) => Child,
) {
    const child = fc.tuple(fc.constantFrom(...trips), fields).map((pair) => buildChild(...pair));
    return fc.uniqueArray(child, { selector: getId, maxLength: 4 });
}

/** As in the app, an item's id implies its trip and suggestion, and a suggestion has one item. */
function createPackingItemsArbitrary(trips: Trip[]) {
    const item = fc.tuple(fc.constantFrom(...trips), packingItemFields).map(([parent, fields]) => {
        const id = fields.id.slice(0, 8) + parent.id.slice(8);
        return buildPackingItem(parent, { ...fields, id });
    });
    return fc.uniqueArray(item, {
        selector: ({ id, tripId, suggestionId }) => (suggestionId ? tripId + suggestionId : id),
        maxLength: 4,
    });
}

function createVisitsArbitrary(trips: Trip[]) {
    const visit = fc
        .record({
            parkId,
            visitedOn: fc.option(partialDate),
            returnVisitDates: fc.array(partialDate, { maxLength: 2 }),
            tripId: fc.option(fc.constantFrom(...trips.map(getId))),
            ...timestamps,
        })
        .map(buildVisit);
    return fc.uniqueArray(visit, { selector: (record) => record.parkId, maxLength: 4 });
}

function getId({ id }: { id: string }) {
    return id;
}
