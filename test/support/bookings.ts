import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getBookingRule } from '../../src/catalog/bookingRules';
import { listDayOpenings } from '../../src/domain/bookingOpenings';
import { createComputedBooking } from '../../src/domain/computedBookings';
import { addDays } from '../../src/domain/dates';
import type { Reservation } from '../../src/domain/reservation';
import type { Party, Trip } from '../../src/domain/trip';

export const UPPER_PINES = 'yose-upper-pines-campground';
export const HALF_DOME = 'yose-half-dome';

/** Any date from 2026 to 2032, with extra weight on month ends and leap days. */
export const dateArbitrary = fc.oneof(
    fc.integer({ min: 0, max: 7 * 365 }).map((dayCount) => addDays('2026-01-01', dayCount)),
    fc
        .tuple(fc.integer({ min: 1, max: 7 * 12 }), fc.integer({ min: -2, max: 1 }))
        .map(([monthIndex, day]) =>
            new Date(Date.UTC(2026, monthIndex, day)).toISOString().slice(0, 10),
        ),
    fc.constantFrom('2028-02-29', '2032-02-29', '2028-08-29', '2028-08-31', '2029-02-28'),
);

interface OpeningOptions {
    dayIndex?: number;
    /** The default is the earliest release. */
    releaseId?: string;
}

export function getOpening(
    ruleId: string,
    trip: Trip,
    { dayIndex = 0, releaseId }: OpeningOptions = {},
) {
    const opening = listDayOpenings(getBookingRule(ruleId), trip, dayIndex).find(
        ({ release }) => releaseId === undefined || release.id === releaseId,
    );
    if (!opening) {
        throw new Error(`No opening for ruleId "${ruleId}" and releaseId "${releaseId}"`);
    }
    return opening;
}

/** Returns the reservation that Remind me creates. */
export function buildComputedBooking(
    ruleId: string,
    trip: Trip,
    { dayIndex, releaseId, ...fields }: OpeningOptions & Partial<Reservation> = {},
): Reservation {
    const opening = getOpening(ruleId, trip, { dayIndex, releaseId });
    return { ...createComputedBooking(opening, randomUUID(), trip.createdAt), ...fields };
}

export function buildParty(fields: Partial<Party> = {}): Party {
    return {
        adultCount: 2,
        childCount: 0,
        isUsResident: true,
        entryMode: 'vehicle',
        hasPass: false,
        ...fields,
    };
}
