import { groupByKey } from './collections';
import { compareIsoStrings, countDaysBetween, type LocalTime } from './dates';
import type { PlanItem } from './planItem';
import type { Reservation } from './reservation';
import { countTripDays, type TripDates } from './trip';
import { convertToZone, getLocalDate, getLocalTime } from './zonedTime';

// A reservation stores no index, so `sortIndex` is a scale over the time of day: a reservation
// derives its value from its time, and a plan item stores a value between those of its neighbors.
const SORT_INDEXES_PER_MINUTE = 1_000_000;
/** The number of `sortIndex` values before each reservation that are free for plan items. */
export const RESERVATION_SORT_GAP = 1000;

interface BaseEntry {
    id: string;
    /** In the park's time zone. */
    time: LocalTime | null;
    sortIndex: number;
}

interface ItemEntry extends BaseEntry {
    kind: 'item';
    record: PlanItem;
}

interface ReservationEntry extends BaseEntry {
    kind: 'reservation';
    record: Reservation;
}

/** One row of a day's plan. */
export type DayEntry = ItemEntry | ReservationEntry;

/** Returns the sorted entries of each day of `trip`, indexed by `dayIndex`. */
export function listEntriesByDay(
    trip: TripDates,
    items: PlanItem[],
    reservations: Reservation[],
    parkTimeZone: string,
): DayEntry[][] {
    const itemsByDay = groupByKey(items, ({ dayIndex }) => dayIndex);
    const reservationsByDay = groupByKey(
        reservations.map((reservation) => scheduleReservation(reservation, trip, parkTimeZone)),
        ({ dayIndex }) => dayIndex,
    );
    return Array.from({ length: countTripDays(trip) }, (_, dayIndex) =>
        [
            ...createReservationEntries(reservationsByDay.get(dayIndex) ?? []),
            ...(itemsByDay.get(dayIndex) ?? []).map(createItemEntry),
        ].sort(compareEntries),
    );
}

export function createItemEntry(item: PlanItem): ItemEntry {
    const { id, startTime, sortIndex } = item;
    return { kind: 'item', id, time: startTime, sortIndex, record: item };
}

/** Returns the lowest `sortIndex` of the minute `time`, and 0 for `null`. */
export function getTimeSortIndex(time: LocalTime | null): number {
    const minuteOfDay = time ? Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) : 0;
    return minuteOfDay * SORT_INDEXES_PER_MINUTE;
}

interface ScheduledReservation {
    record: Reservation;
    dayIndex: number | null;
    time: LocalTime | null;
}

function scheduleReservation(
    record: Reservation,
    { startDate }: TripDates,
    parkTimeZone: string,
): ScheduledReservation {
    if (!record.at) {
        return { record, dayIndex: record.tripDayIndex, time: null };
    }
    const parkTime = convertToZone(record.at, parkTimeZone);
    const dayIndex = countDaysBetween(startDate, getLocalDate(parkTime));
    return { record, dayIndex, time: getLocalTime(parkTime) };
}

function createReservationEntries(reservations: ScheduledReservation[]): ReservationEntry[] {
    const entries = reservations.map(({ record, time }): ReservationEntry => {
        const sortIndex = getTimeSortIndex(time);
        return { kind: 'reservation', id: record.id, time, sortIndex, record };
    });
    let sortIndex = 0;
    return entries.sort(compareEntries).map((entry) => {
        sortIndex = Math.max(sortIndex, entry.sortIndex) + RESERVATION_SORT_GAP;
        return { ...entry, sortIndex };
    });
}

/** An import can leave two items with the same `sortIndex`. */
function compareEntries(first: DayEntry, second: DayEntry): number {
    return (
        first.sortIndex - second.sortIndex ||
        compareIsoStrings(first.record.createdAt, second.record.createdAt) ||
        (first.id < second.id ? -1 : 1)
    );
}
