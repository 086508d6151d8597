import type { CalendarEvent } from '../../src/domain/calendarEvents';
import { MS_PER_DAY } from '../../src/domain/dates';
import type { PermissionStatus } from '../../src/domain/permission';
import type { DeviceCalendar } from '../../src/services/calendar.service';
import type { FakePermission } from './permission.fake';

const SEARCH_MARGIN_MS = 2 * MS_PER_DAY;

export class FakeCalendar implements DeviceCalendar {
    readonly events = new Map<string, CalendarEvent>();
    /** The number of writes that succeed before every later one fails. */
    remainingWriteCount = Infinity;
    writeCount = 0;
    private lastEventId = 0;

    constructor(readonly permission: FakePermission) {}

    listEvents(): CalendarEvent[] {
        return [...this.events.values()];
    }

    async getPermissionStatus(): Promise<PermissionStatus> {
        return this.permission.status;
    }

    async requestPermission(): Promise<PermissionStatus> {
        return this.permission.request();
    }

    async findEventId(event: CalendarEvent): Promise<string | null> {
        this.assertPermission();
        const entry = [...this.events].find(
            ([, other]) =>
                other.recordId === event.recordId &&
                Math.abs(getStartMs(other) - getStartMs(event)) <= SEARCH_MARGIN_MS,
        );
        return entry?.[0] ?? null;
    }

    async createEvent(event: CalendarEvent): Promise<string> {
        this.assertPermission();
        this.countWrite();
        this.lastEventId += 1;
        this.events.set(String(this.lastEventId), event);
        return String(this.lastEventId);
    }

    async updateEvent(eventId: string, event: CalendarEvent): Promise<boolean> {
        this.assertPermission();
        const isOwnEvent = this.events.get(eventId)?.recordId === event.recordId;
        if (isOwnEvent) {
            this.countWrite();
            this.events.set(eventId, event);
        }
        return isOwnEvent;
    }

    async deleteEvent(eventId: string, recordId: string): Promise<boolean> {
        this.assertPermission();
        const isOwnEvent = this.events.get(eventId)?.recordId === recordId;
        if (isOwnEvent) {
            this.countWrite();
            this.events.delete(eventId);
        }
        return isOwnEvent;
    }

    private countWrite(): void {
        if (this.remainingWriteCount === 0) {
            throw new Error('E_EVENT_NOT_SAVED: injected by remainingWriteCount 0');
        }
        this.remainingWriteCount -= 1;
        this.writeCount += 1;
    }

    private assertPermission(): void {
        if (this.permission.status !== 'granted') {
            throw new Error(`Calendar permission status is "${this.permission.status}"`);
        }
    }
}

function getStartMs(event: CalendarEvent): number {
    return event.kind === 'timed' ? event.startMs : Date.parse(event.startDate);
}
