import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { packingItemSchema, type PackingItem } from '../../src/domain/packingItem';
import { planItemSchema, type PlanItem } from '../../src/domain/planItem';
import { reservationSchema, type Reservation } from '../../src/domain/reservation';
import { tripSchema, type Trip } from '../../src/domain/trip';
import { visitSchema, type Visit } from '../../src/domain/visit';

const TIMESTAMPS = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

export function buildTrip(fields: Partial<Trip> = {}): Trip {
    return v.parse(tripSchema, {
        id: randomUUID(),
        parkId: 'yose',
        title: 'Summer in Yosemite',
        startDate: '2027-07-17',
        endDate: '2027-07-21',
        ...TIMESTAMPS,
        ...fields,
    });
}

export function buildReservation(trip: Trip, fields: Partial<Reservation> = {}): Reservation {
    return v.parse(reservationSchema, {
        ...buildChildFields(trip),
        type: 'tour',
        name: 'Valley Floor Tour',
        ...fields,
    });
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
    return v.parse(visitSchema, { parkId: 'arch', ...TIMESTAMPS, ...fields });
}

export function buildPlanItem(trip: Trip, fields: Partial<PlanItem> = {}): PlanItem {
    return v.parse(planItemSchema, {
        ...buildChildFields(trip),
        dayIndex: 0,
        sortIndex: 0,
        kind: 'note',
        name: 'Picnic',
        ...fields,
    });
}

export function buildPackingItem(trip: Trip, fields: Partial<PackingItem> = {}): PackingItem {
    return v.parse(packingItemSchema, {
        ...buildChildFields(trip),
        name: 'Hammock',
        category: 'camp',
        ...fields,
    });
}

function buildChildFields(trip: Trip) {
    return { id: randomUUID(), tripId: trip.id, ...TIMESTAMPS };
}
