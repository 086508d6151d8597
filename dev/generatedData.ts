import { PARKS } from '../src/catalog/parks';
import type { UserData } from '../src/domain/changeSet';
import { addDays } from '../src/domain/dates';
import { PACKING_CATEGORIES } from '../src/domain/packingItem';
import { RESERVATION_TYPES } from '../src/domain/reservation';
import { createZonedTime } from '../src/domain/zonedTime';

const TIMESTAMPS = { createdAt: '2026-01-05T12:00:00.000Z', updatedAt: '2026-01-05T12:00:00.000Z' };
const RECORDS_PER_TRIP = 5;
const NO_BOOKING_WINDOW = {
    opensAt: null,
    url: null,
    bookingRuleId: null,
    releaseId: null,
    tripDayIndex: null,
    arrivalDate: null,
    opensOn: null,
    closesOn: null,
    closesAt: null,
    isEstimate: false,
};

/** Returns the same data for the same `seed`. Trips start from March 2026 to March 2028. */
export function generateUserData(tripCount: number, seed: number): UserData {
    const getRandomInteger = createIntegerGenerator(seed);
    const getRandomItem = <Item>(items: readonly Item[]): Item =>
        items[getRandomInteger(items.length)] as Item;
    let idCount = 0;
    const createId = (): string =>
        `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
    const data: UserData = {
        trips: [],
        reservations: [],
        visits: [],
        planItems: [],
        packingItems: [],
    };

    for (let tripIndex = 0; tripIndex < tripCount; tripIndex += 1) {
        const park = getRandomItem(PARKS);
        const tripId = createId();
        const startDate = addDays('2026-03-01', getRandomInteger(730));
        const dayCount = 2 + getRandomInteger(6);
        data.trips.push({
            id: tripId,
            parkId: park.id,
            title: `${park.name} ${tripIndex + 1}`,
            startDate,
            endDate: addDays(startDate, dayCount - 1),
            notes: park.gettingThere,
            party: {
                adultCount: 2,
                childCount: getRandomInteger(3),
                isUsResident: true,
                entryMode: 'vehicle',
                hasPass: false,
            },
            isVisitPromptDismissed: false,
            ...TIMESTAMPS,
        });

        for (let index = 0; index < RECORDS_PER_TRIP; index += 1) {
            const dayIndex = getRandomInteger(dayCount);
            const hike = park.hikes[index];
            const childFields = { tripId, ...TIMESTAMPS };
            data.reservations.push({
                id: createId(),
                type: getRandomItem(RESERVATION_TYPES),
                name: `Booking ${tripIndex + 1}.${index + 1}`,
                confirmation: `PW-${getRandomInteger(1_000_000)}`,
                at: createZonedTime(
                    addDays(startDate, dayIndex),
                    `${10 + getRandomInteger(9)}:00`,
                    park.timeZone,
                ),
                reminderOffsetsMin: [1440, 120],
                notes: '',
                ...NO_BOOKING_WINDOW,
                ...childFields,
            });
            data.planItems.push({
                id: createId(),
                dayIndex,
                sortIndex: index,
                kind: hike ? 'hike' : 'note',
                catalogId: hike?.id ?? null,
                name: hike?.name ?? park.visitorCenter,
                startTime: null,
                ...childFields,
            });
            data.packingItems.push({
                id: createId(),
                suggestionId: null,
                name: `Item ${index + 1}`,
                category: getRandomItem(PACKING_CATEGORIES),
                isPacked: getRandomInteger(2) === 1,
                isRemoved: false,
                ...childFields,
            });
        }
    }

    data.visits = PARKS.slice(0, tripCount).map(({ id }) => ({
        parkId: id,
        visitedOn: addDays('2005-01-01', getRandomInteger(7500)),
        returnVisitDates: [],
        tripId: null,
        ...TIMESTAMPS,
    }));
    return data;
}

/** Returns a Lehmer generator of integers from 0 to `limit - 1`. */
function createIntegerGenerator(seed: number): (limit: number) => number {
    const modulus = 2 ** 31 - 1;
    let state = (Math.abs(seed) % (modulus - 1)) + 1;
    return (limit) => {
        state = (state * 48_271) % modulus;
        return state % limit;
    };
}
