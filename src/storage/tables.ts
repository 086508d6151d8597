import type { CalendarLink } from '../domain/calendarEvents';
import type { PackingItem } from '../domain/packingItem';
import type { PlanItem } from '../domain/planItem';
import type { Reservation } from '../domain/reservation';
import type { Trip } from '../domain/trip';
import type { Visit } from '../domain/visit';
import { createRepository } from './repository';

const TIMESTAMP_COLUMNS = { createdAt: 'scalar', updatedAt: 'scalar' } as const;

export const tripRepository = createRepository<Trip>('trips', 'id', {
    id: 'scalar',
    parkId: 'scalar',
    title: 'scalar',
    startDate: 'scalar',
    endDate: 'scalar',
    notes: 'scalar',
    party: 'json',
    isVisitPromptDismissed: 'boolean',
    ...TIMESTAMP_COLUMNS,
});

export const reservationRepository = createRepository<Reservation>('reservations', 'id', {
    id: 'scalar',
    tripId: 'scalar',
    type: 'scalar',
    name: 'scalar',
    confirmation: 'scalar',
    at: 'json',
    opensAt: 'json',
    reminderOffsetsMin: 'json',
    notes: 'scalar',
    url: 'scalar',
    bookingRuleId: 'scalar',
    releaseId: 'scalar',
    tripDayIndex: 'scalar',
    arrivalDate: 'scalar',
    opensOn: 'scalar',
    closesOn: 'scalar',
    closesAt: 'json',
    isEstimate: 'boolean',
    ...TIMESTAMP_COLUMNS,
});

export const visitRepository = createRepository<Visit>('visits', 'parkId', {
    parkId: 'scalar',
    visitedOn: 'scalar',
    returnVisitDates: 'json',
    tripId: 'scalar',
    ...TIMESTAMP_COLUMNS,
});

export const planItemRepository = createRepository<PlanItem>('plan_items', 'id', {
    id: 'scalar',
    tripId: 'scalar',
    dayIndex: 'scalar',
    sortIndex: 'scalar',
    kind: 'scalar',
    catalogId: 'scalar',
    name: 'scalar',
    startTime: 'scalar',
    ...TIMESTAMP_COLUMNS,
});

export const packingItemRepository = createRepository<PackingItem>('packing_items', 'id', {
    id: 'scalar',
    tripId: 'scalar',
    suggestionId: 'scalar',
    name: 'scalar',
    category: 'scalar',
    isPacked: 'boolean',
    isRemoved: 'boolean',
    ...TIMESTAMP_COLUMNS,
});

export const calendarLinkRepository = createRepository<CalendarLink>(
    'calendar_events',
    'recordId',
    {
        recordId: 'scalar',
        tripId: 'scalar',
        eventId: 'scalar',
        event: 'json',
        isWritePending: 'boolean',
    },
);

export const settingRepository = createRepository<{ name: string; jsonValue: string }>(
    'settings',
    'name',
    { name: 'scalar', jsonValue: 'scalar' },
);
