import { MS_PER_MINUTE, type LocalDate } from './dates';
import type { Reservation } from './reservation';
import type { Trip } from './trip';
import { toEpochMs } from './zonedTime';

const RESERVATION_DURATION_MS = 60 * MS_PER_MINUTE;

export type CalendarEvent = {
    /** The id of the trip or reservation. The device event carries it as proof of ownership. */
    recordId: string;
    title: string;
    location: string;
} & (
    | { kind: 'all_day'; startDate: LocalDate; /** Included. */ endDate: LocalDate }
    | { kind: 'timed'; startMs: number; endMs: number; timeZone: string }
);

/** Associates a trip or reservation with its device event. */
export interface CalendarLink {
    recordId: string;
    tripId: string;
    /** `null` until the device confirms that the event was created. */
    eventId: string | null;
    /** The content that was last sent to the device. */
    event: CalendarEvent;
    /** Set before a device write and cleared after it. While set, `event` can be inaccurate. */
    isWritePending: boolean;
}

/** Calendars are often shared, so events contain neither notes nor confirmation codes. */
export function planCalendarEvents(
    trip: Trip,
    reservations: Reservation[],
    location: string,
): CalendarEvent[] {
    const events = [planTripEvent(trip, location)];
    for (const { id, name, at } of reservations) {
        if (at) {
            const startMs = toEpochMs(at);
            events.push({
                kind: 'timed',
                recordId: id,
                title: name,
                location,
                startMs,
                endMs: startMs + RESERVATION_DURATION_MS,
                timeZone: at.timeZone,
            });
        }
    }
    return events;
}

export function planTripEvent(trip: Trip, location: string): CalendarEvent {
    const { id, startDate, endDate } = trip;
    const title = trip.title.trim() || location;
    return { kind: 'all_day', recordId: id, title, location, startDate, endDate };
}
