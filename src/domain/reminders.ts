import { MINUTES_PER_DAY, MS_PER_MINUTE, type LocalDate } from './dates';
import { isPendingBooking, type Reservation } from './reservation';
import { createZonedTime, toEpochMs, type ZonedTime } from './zonedTime';

/** iOS rejects a trigger that is in the past by the time the request reaches it. */
export const MIN_LEAD_TIME_MS = 5000;

/** The device time at which to remind on the day before a date whose hour is unknown. */
const UNKNOWN_HOUR_REMINDER_TIME = '09:00';

export type ReminderKind = 'starts' | 'opens' | 'closes';

export interface PlannedReminder {
    /** Deterministic, so that scheduling it again replaces the pending request. */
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

/** Returns every future reminder of `reservations`, earliest first. */
export function planReminders(
    reservations: Reservation[],
    nowMs: number,
    deviceTimeZone: string,
): PlannedReminder[] {
    const reminders: PlannedReminder[] = [];
    for (const reservation of reservations) {
        for (const { kind, time, offsetsMin } of listTargets(reservation, deviceTimeZone)) {
            for (const offsetMin of new Set(offsetsMin)) {
                const fireAtMs = toEpochMs(time) - offsetMin * MS_PER_MINUTE;
                if (fireAtMs > nowMs) {
                    const id = `${reservation.id}:${kind}:${offsetMin}`;
                    reminders.push({ id, reservation, kind, offsetMin, fireAtMs });
                }
            }
        }
    }
    return reminders.sort((first, second) => first.fireAtMs - second.fireAtMs);
}

export function getReservationId(reminderId: string): string {
    return reminderId.slice(0, reminderId.indexOf(':'));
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

    const assumeTime = (date: LocalDate): ZonedTime =>
        createZonedTime(date, UNKNOWN_HOUR_REMINDER_TIME, deviceTimeZone);
    if (opensAt) {
        targets.push({ kind: 'opens', time: opensAt, offsetsMin: reminderOffsetsMin });
    } else if (opensOn) {
        // An offset shorter than a day has no meaning when the hour is unknown.
        const offsetsMin = reminderOffsetsMin.map((offset) => Math.max(offset, MINUTES_PER_DAY));
        targets.push({ kind: 'opens', time: assumeTime(opensOn), offsetsMin });
    }
    if (closesOn) {
        const time = closesAt ?? assumeTime(closesOn);
        targets.push({ kind: 'closes', time, offsetsMin: [MINUTES_PER_DAY] });
    }
    return targets;
}
