import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE, type LocalDate } from './dates';
import { isPendingBooking, type Reservation } from './reservation';
import { createZonedTime, toEpochMs, toWallClockMs, type ZonedTime } from './zonedTime';

/** iOS rejects a trigger that is in the past by the time the request reaches it. */
export const MIN_LEAD_TIME_MS = 5000;

/** Android can deliver an inexact alarm this long after its trigger. */
const MAX_DELIVERY_DELAY_MS = 60 * MS_PER_MINUTE;
const MAX_UTC_OFFSET_MS = 14 * 60 * MS_PER_MINUTE;

/** The device time at which to remind on the day before a date whose hour is unknown. */
const UNKNOWN_HOUR_REMINDER_TIME = '09:00';

const SHORT_WINDOW_CLOSING_OFFSET_MIN = 120;

type ReminderKind = 'starts' | 'opens' | 'closes';

export interface PlannedReminder {
    /**
     * Deterministic, so that scheduling it again replaces the pending request. It includes
     * `fireAtMs`, so that a request with an outdated trigger is recognized by its id alone.
     */
    id: string;
    reservation: Reservation;
    kind: ReminderKind;
    offsetMin: number;
    fireAtMs: number;
}

interface ReminderTarget {
    kind: ReminderKind;
    time: ZonedTime;
    offsetsMin: number[];
}

interface ReminderCandidate extends Omit<PlannedReminder, 'id' | 'fireAtMs'> {
    time: ZonedTime;
    /** The trigger if `time` were in UTC. It is within `MAX_UTC_OFFSET_MS` of the exact one. */
    approximateMs: number;
}

/** Returns the earliest `maxCount` future reminders of `reservations`, earliest first. */
export function planReminders(
    reservations: Reservation[],
    nowMs: number,
    deviceTimeZone: string,
    maxCount = Infinity,
): PlannedReminder[] {
    // `toEpochMs` is slow in Hermes, so `approximateMs` excludes candidates before it is called.
    const candidates = reservations
        .flatMap((reservation) => listCandidates(reservation, deviceTimeZone))
        .filter(({ approximateMs }) => approximateMs + MAX_UTC_OFFSET_MS > nowMs)
        .sort((first, second) => first.approximateMs - second.approximateMs);

    const reminders: PlannedReminder[] = [];
    let cutoffMs = Infinity;
    for (const { reservation, kind, offsetMin, time, approximateMs } of candidates) {
        if (approximateMs > cutoffMs) {
            break;
        }
        const fireAtMs = toEpochMs(time) - offsetMin * MS_PER_MINUTE;
        if (fireAtMs > nowMs) {
            const id = `${reservation.id}:${kind}:${offsetMin}:${fireAtMs}`;
            reminders.push({ id, reservation, kind, offsetMin, fireAtMs });
        }
        if (reminders.length === maxCount) {
            cutoffMs = approximateMs + 2 * MAX_UTC_OFFSET_MS;
        }
    }
    return reminders.sort((first, second) => first.fireAtMs - second.fireAtMs).slice(0, maxCount);
}

export function hasFutureReminder(
    reservations: Reservation[],
    nowMs: number,
    deviceTimeZone: string,
): boolean {
    return planReminders(reservations, nowMs, deviceTimeZone, 1).length > 0;
}

/** Returns whether `reminderId` still applies and came due so recently that it can yet arrive. */
export function isAwaitingDelivery(
    reminderId: string,
    reservation: Reservation,
    nowMs: number,
    deviceTimeZone: string,
): boolean {
    return planReminders([reservation], nowMs - MAX_DELIVERY_DELAY_MS, deviceTimeZone).some(
        ({ id, fireAtMs }) => id === reminderId && fireAtMs <= nowMs,
    );
}

export function getReservationId(reminderId: string): string {
    return reminderId.slice(0, reminderId.indexOf(':'));
}

function listCandidates(reservation: Reservation, deviceTimeZone: string): ReminderCandidate[] {
    return listTargets(reservation, deviceTimeZone).flatMap(({ kind, time, offsetsMin }) => {
        const wallClockMs = toWallClockMs(time);
        return [...new Set(offsetsMin)].map((offsetMin) => {
            const approximateMs = wallClockMs - offsetMin * MS_PER_MINUTE;
            return { reservation, kind, offsetMin, time, approximateMs };
        });
    });
}

function listTargets(reservation: Reservation, deviceTimeZone: string): ReminderTarget[] {
    const { at, opensAt, opensOn, closesAt, closesOn, reminderOffsetsMin } = reservation;
    const targets: ReminderTarget[] = [];
    if (at) {
        targets.push({ kind: 'starts', time: at, offsetsMin: reminderOffsetsMin });
    }
    if (!isPendingBooking(reservation) || reminderOffsetsMin.length === 0) {
        return targets;
    }

    const createDefaultTime = (date: LocalDate): ZonedTime =>
        createZonedTime(date, UNKNOWN_HOUR_REMINDER_TIME, deviceTimeZone);
    if (opensAt) {
        targets.push({ kind: 'opens', time: opensAt, offsetsMin: reminderOffsetsMin });
    } else if (opensOn) {
        // An offset shorter than a day has no meaning when the hour is unknown.
        const offsetsMin = reminderOffsetsMin.map((offset) => Math.max(offset, MINUTES_PER_DAY));
        targets.push({ kind: 'opens', time: createDefaultTime(opensOn), offsetsMin });
    }
    const closingTime = closesAt ?? (closesOn ? createDefaultTime(closesOn) : null);
    if (closingTime) {
        targets.push({
            kind: 'closes',
            time: closingTime,
            offsetsMin: [getClosingOffsetMin(reservation)],
        });
    }
    return targets;
}

/** Returns 1 day, unless the reminder would then trigger before the window has opened. */
function getClosingOffsetMin({ opensAt, opensOn, closesAt, closesOn }: Reservation): number {
    if (!closesAt) {
        return MINUTES_PER_DAY;
    }
    const isShortWindow = opensAt
        ? toEpochMs(closesAt) - toEpochMs(opensAt) <= MS_PER_DAY
        : opensOn === closesOn;
    return isShortWindow ? SHORT_WINDOW_CLOSING_OFFSET_MIN : MINUTES_PER_DAY;
}
