import * as v from 'valibot';
import {
    createTextSchema,
    httpsUrlSchema,
    idSchema,
    indexSchema,
    localDateSchema,
    timestampEntries,
    zonedTimeSchema,
} from './fieldSchemas';
import { BOOKING_OFFSETS_MIN } from './reminderOffsets';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TRIP_DAYS } from './trip';

export const MAX_CONFIRMATION_LENGTH = 40;

export const RESERVATION_TYPES = [
    'campsite',
    'permit',
    'tour',
    'lodging',
    'timed_entry',
    'other',
] as const;
export type ReservationType = (typeof RESERVATION_TYPES)[number];

export const reservationFormSchema = v.object({
    type: v.picklist(RESERVATION_TYPES),
    name: v.pipe(
        createTextSchema(MAX_NAME_LENGTH),
        v.check((name) => name.trim() !== '', 'nameRequired'),
    ),
    confirmation: v.nullish(createTextSchema(MAX_CONFIRMATION_LENGTH), ''),
    at: v.nullish(zonedTimeSchema, null),
    opensAt: v.nullish(zonedTimeSchema, null),
    reminderOffsetsMin: v.nullish(v.array(v.picklist(BOOKING_OFFSETS_MIN)), () => []),
    notes: v.nullish(createTextSchema(MAX_NOTES_LENGTH), ''),
});
export type ReservationForm = v.InferOutput<typeof reservationFormSchema>;

export const reservationSchema = v.object({
    id: idSchema,
    tripId: idSchema,
    ...reservationFormSchema.entries,
    url: v.nullish(httpsUrlSchema, null),
    // The following fields are set when the booking window is computed from a booking rule.
    bookingRuleId: v.nullish(v.string(), null),
    releaseId: v.nullish(v.string(), null),
    tripDayIndex: v.nullish(v.pipe(indexSchema, v.maxValue(MAX_TRIP_DAYS - 1)), null),
    arrivalDate: v.nullish(localDateSchema, null),
    opensOn: v.nullish(localDateSchema, null),
    closesOn: v.nullish(localDateSchema, null),
    closesAt: v.nullish(zonedTimeSchema, null),
    isEstimate: v.nullish(v.boolean(), false),
    ...timestampEntries,
});
export type Reservation = v.InferOutput<typeof reservationSchema>;

export function hasConfirmation(reservation: Reservation): boolean {
    return reservation.confirmation.trim() !== '';
}

/** Returns whether `reservation` has a booking window and no confirmation code. */
export function isPendingBooking(reservation: Reservation): boolean {
    const hasWindow = reservation.opensAt !== null || reservation.opensOn !== null;
    return hasWindow && !hasConfirmation(reservation);
}
