import type { CalendarEvent } from '../domain/calendarEvents';
import type { PermissionStatus } from '../domain/permission';

/** No operation changes a device event that does not carry the given `recordId`. */
export interface DeviceCalendar {
    getPermissionStatus(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    /** Searches around the dates of `event` for a device event that carries its `recordId`. */
    findEventId(event: CalendarEvent): Promise<string | null>;
    /** Resolves to the device event's id. */
    createEvent(event: CalendarEvent): Promise<string>;
    /** Resolves to `false` when `eventId` is missing or identifies another event. */
    updateEvent(eventId: string, event: CalendarEvent): Promise<boolean>;
    /** Resolves to `false` when `eventId` is missing or identifies another event. */
    deleteEvent(eventId: string, recordId: string): Promise<boolean>;
}
