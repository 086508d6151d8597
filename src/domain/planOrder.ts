import {
    createItemEntry,
    getTimeSortIndex,
    RESERVATION_SORT_GAP,
    type DayEntry,
} from './dayEntries';
import type { PlanItem } from './planItem';

/**
 * Returns a day's `entries` with `item` at `entryIndex`, replacing its previous entry. With `null`,
 * the item keeps its index or is appended, unless a new `startTime` would be out of order.
 */
export function positionItem(
    entries: DayEntry[],
    item: PlanItem,
    entryIndex: number | null,
): DayEntry[] {
    const otherEntries = entries.filter(({ id }) => id !== item.id);
    const index = entryIndex ?? getDefaultIndex(entries, item);
    return otherEntries.toSpliced(index, 0, createItemEntry(item));
}

/** Returns the items of `entries` with `sortIndex` values that reproduce the order of `entries`. */
export function assignSortIndexes(entries: DayEntry[]): PlanItem[] {
    const items: PlanItem[] = [];
    let sortIndex = -1;
    for (const [index, entry] of entries.entries()) {
        if (entry.kind === 'reservation') {
            sortIndex = entry.sortIndex;
            continue;
        }
        // The value nearest to the item's time keeps a reservation that is added later in order.
        const nextReservation = entries.slice(index).find(({ kind }) => kind === 'reservation');
        const upperBound = (nextReservation?.sortIndex ?? Infinity) - RESERVATION_SORT_GAP;
        sortIndex = Math.max(sortIndex + 1, Math.min(getTimeSortIndex(entry.time), upperBound));
        items.push({ ...entry.record, sortIndex });
    }
    return items;
}

function getDefaultIndex(entries: DayEntry[], { id, startTime }: PlanItem): number {
    const previousEntry = entries.find((entry) => entry.id === id);
    const currentIndex = previousEntry ? entries.indexOf(previousEntry) : entries.length;
    if (startTime === null || startTime === previousEntry?.time) {
        return currentIndex;
    }
    const otherTimes = entries.filter((entry) => entry.id !== id).map(({ time }) => time);
    const minIndex = otherTimes.findLastIndex((time) => time !== null && time <= startTime) + 1;
    const laterIndex = otherTimes.findIndex((time) => time !== null && time > startTime);
    const maxIndex = laterIndex === -1 ? otherTimes.length : laterIndex;
    return Math.min(Math.max(currentIndex, minIndex), maxIndex);
}
