import { getOpeningKey, isOneDayBooking, type BookingOpening } from './bookingOpenings';
import { getOpeningStatus, type OpeningStatus } from './bookingStatus';
import { compareWindows } from './bookingWindows';
import { groupByKey } from './collections';
import { RESERVATION_TYPE_BY_RULE_TYPE } from './computedBookings';
import type { EntryRule } from './park';
import { hasConfirmation, type Reservation } from './reservation';

/** The number of rows that demand alone makes primary. */
const HIGH_DEMAND_ROW_COUNT = 3;

/** Openings of one type that share a window. */
export interface TimelineRow {
    key: string;
    /** The opening that is most in demand. */
    opening: BookingOpening;
    otherOpenings: BookingOpening[];
    status: OpeningStatus;
    isEntryReservation: boolean;
}

export interface Timeline {
    /** Entry reservations first, then by opening time, with closed rows last. */
    rows: TimelineRow[];
    /** The subset of `rows` that is listed before "Show all". */
    primaryRows: TimelineRow[];
    /** The upcoming row that is expanded. */
    featuredRow: TimelineRow | undefined;
}

/** `openings` must be in descending order of demand, and earliest first within a rule. */
export function buildTimeline(
    openings: BookingOpening[],
    reservations: Reservation[],
    entryRules: EntryRule[],
    nowMs: number,
): Timeline {
    const rowsByDemand = groupOpenings(openings, entryRules, nowMs);
    const rows = [...rowsByDemand].sort(compareRows);
    const isActionable = (row: TimelineRow): boolean =>
        row.status !== 'closed' &&
        listRowOpenings(row).some((opening) => isOpeningNeeded(opening, reservations));

    const upcomingRows = rowsByDemand.filter(
        (row) => row.status === 'upcoming' && isActionable(row),
    );
    const featuredRow = findFeaturedRow(upcomingRows);
    const [earliestRow] = [...upcomingRows].sort(compareOpeningTimes);
    const highDemandRows = rowsByDemand
        .filter((row) => !row.isEntryReservation && isActionable(row))
        .filter(
            (row, index, allRows) => row.opening.rule.id !== allRows[index - 1]?.opening.rule.id,
        )
        .slice(0, HIGH_DEMAND_ROW_COUNT);
    const primaryRows = rows.filter(
        (row) =>
            row === featuredRow ||
            row === earliestRow ||
            highDemandRows.includes(row) ||
            (row.isEntryReservation && isActionable(row)) ||
            listRowOpenings(row).some(({ reservation }) => reservation),
    );
    return { rows, primaryRows, featuredRow };
}

/**
 * Returns `false` for a closed campground, and when a confirmed reservation makes `opening`
 * unnecessary: a stay of the same type, or the same one-day booking on the same day. An opening that
 * is marked to book is needed. `reservations` must omit those for other dates or another park.
 */
export function isOpeningNeeded(opening: BookingOpening, reservations: Reservation[]): boolean {
    if (opening.reservation) {
        return !hasConfirmation(opening.reservation);
    }
    if (opening.rule.isClosed) {
        return false;
    }
    return !reservations.some((other) => hasConfirmation(other) && isSubstitute(other, opening));
}

/**
 * Prefers the next entry reservation, then the first sale of the stay that is most in demand. Other
 * bookings come last, earliest first, because few of a park's visitors need them.
 */
function findFeaturedRow(upcomingRowsByDemand: TimelineRow[]): TimelineRow | undefined {
    const [firstRow] = [...upcomingRowsByDemand].sort(compareRows);
    if (firstRow?.isEntryReservation) {
        return firstRow;
    }
    return upcomingRowsByDemand.find(isFirstSaleOfStay) ?? firstRow;
}

function isFirstSaleOfStay({ opening }: TimelineRow): boolean {
    const { rule, release, isLaterRelease } = opening;
    return !isOneDayBooking(rule) && !isLaterRelease && release.kind !== 'lottery';
}

function isSubstitute(reservation: Reservation, { rule, tripDayIndex }: BookingOpening): boolean {
    if (!isOneDayBooking(rule)) {
        return reservation.type === RESERVATION_TYPE_BY_RULE_TYPE[rule.type];
    }
    // A reservation that was added from the in-app browser has only the name of its rule.
    return reservation.bookingRuleId === null
        ? reservation.name === rule.name
        : reservation.bookingRuleId === rule.id && reservation.tripDayIndex === tripDayIndex;
}

function groupOpenings(
    openings: BookingOpening[],
    entryRules: EntryRule[],
    nowMs: number,
): TimelineRow[] {
    const groups = groupByKey(openings, ({ rule, release, window, tripDayIndex }) =>
        JSON.stringify([
            rule.type,
            // A closed campground has its own row, which shows its closure note.
            rule.isClosed && rule.id,
            release.timeBasis,
            tripDayIndex,
            { ...window, releaseId: null },
        ]),
    );
    return [...groups.values()].flatMap(([opening, ...otherOpenings]) =>
        opening
            ? {
                  key: getOpeningKey(opening),
                  opening,
                  otherOpenings,
                  status: getOpeningStatus(opening, nowMs),
                  isEntryReservation: entryRules.some(
                      ({ bookingRuleId }) => bookingRuleId === opening.rule.id,
                  ),
              }
            : [],
    );
}

function listRowOpenings(row: TimelineRow): BookingOpening[] {
    return [row.opening, ...row.otherOpenings];
}

function compareRows(first: TimelineRow, second: TimelineRow): number {
    return (
        Number(second.isEntryReservation) - Number(first.isEntryReservation) ||
        Number(first.status === 'closed') - Number(second.status === 'closed') ||
        compareOpeningTimes(first, second)
    );
}

function compareOpeningTimes(first: TimelineRow, second: TimelineRow): number {
    return compareWindows(first.opening.window, second.opening.window);
}
