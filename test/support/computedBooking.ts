import { randomUUID } from 'node:crypto';
import { getBookingRule } from '../../src/catalog/bookingRules';
import { listFirstOpenings } from '../../src/domain/bookingOpenings';
import { createComputedBooking } from '../../src/domain/computedBookings';
import type { Trip } from '../../src/domain/trip';

/** Returns the reservation that Remind me creates for the first release of a catalog rule. */
export function buildComputedBooking(trip: Trip, bookingRuleId: string) {
    const [opening] = listFirstOpenings(getBookingRule(bookingRuleId), trip);
    if (!opening) {
        throw new Error(`Rule "${bookingRuleId}" has no opening for startDate ${trip.startDate}`);
    }
    return createComputedBooking(opening, randomUUID(), trip.createdAt);
}
