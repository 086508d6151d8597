import * as v from 'valibot';
import { detachBooking } from './computedBookings';
import {
    BOOKING_OFFSETS_MIN,
    STANDARD_OFFSETS_MIN,
    type ReminderOffsetMin,
} from './reminderOffsets';
import {
    hasConfirmation,
    reservationFormSchema,
    type Reservation,
    type ReservationForm,
} from './reservation';
import {
    createTimeDraft,
    EMPTY_TIME_DRAFT,
    isCompleteOrEmpty,
    isSameTimeDraft,
    resolveTimeDraft,
    timeDraftSchema,
    type TimeDraft,
} from './timeDraft';
import { findChosenTimeZone, listTimeZoneOptions, type TripTimeZones } from './timeZoneOptions';
import { getLocalDate, type ZonedTime } from './zonedTime';

/** The values of the reservation editor. */
export interface ReservationDraft extends Omit<ReservationForm, 'at' | 'opensAt'> {
    at: TimeDraft;
    opensAt: TimeDraft;
}

export function createReservationDraft(
    reservation: Reservation,
    tripReservations: Reservation[],
    timeZones: TripTimeZones,
): ReservationDraft {
    const { type, name, confirmation, reminderOffsetsMin, notes } = reservation;
    const at = createStartDraft(reservation, tripReservations, timeZones);
    const opensAt = createOpeningDraft(reservation);
    return { type, name, confirmation, at, opensAt, reminderOffsetsMin, notes };
}

/**
 * A date needs a time, except for the unchanged opening of `reservation` with an unknown hour. A
 * time needs a zone when more than one is possible.
 */
export function createReservationDraftSchema(
    reservation: Reservation,
    timeZones: TripTimeZones,
): v.GenericSchema<ReservationDraft> {
    const { type, name, confirmation, reminderOffsetsMin, notes } = reservationFormSchema.entries;
    return v.object({
        type,
        name,
        confirmation: v.unwrap(confirmation),
        at: v.pipe(
            timeDraftSchema,
            v.check(isCompleteOrEmpty, 'timeRequired'),
            v.check((at) => !isTimeZoneMissing('at', at, timeZones), 'timeZoneRequired'),
        ),
        opensAt: v.pipe(
            timeDraftSchema,
            v.check(
                (opensAt) => isCompleteOrEmpty(opensAt) || !isOpeningEdited(reservation, opensAt),
                'timeRequired',
            ),
            v.check(
                (opensAt) => !isTimeZoneMissing('opensAt', opensAt, timeZones),
                'timeZoneRequired',
            ),
        ),
        reminderOffsetsMin: v.unwrap(reminderOffsetsMin),
        notes: v.unwrap(notes),
    });
}

export function isTimeZoneMissing(
    fieldName: 'at' | 'opensAt',
    draft: TimeDraft,
    timeZones: TripTimeZones,
): boolean {
    const time = resolveTimeDraft(draft, timeZones.deviceTimeZone);
    if (!time || draft.timeZone !== null) {
        return false;
    }
    return listTimeZoneOptions(fieldName, time, timeZones).length > 1;
}

/** An edited opening is detached from its booking rule, so it no longer moves with the trip. */
export function applyReservationDraft(
    reservation: Reservation,
    draft: ReservationDraft,
    deviceTimeZone: string,
): Reservation {
    const offsetOptions = listOffsetOptions(reservation, draft.opensAt);
    const editedReservation = {
        ...reservation,
        type: draft.type,
        name: draft.name.trim(),
        confirmation: draft.confirmation.trim(),
        at: resolveTimeDraft(draft.at, deviceTimeZone),
        reminderOffsetsMin: offsetOptions.filter((offsetMin) =>
            draft.reminderOffsetsMin.includes(offsetMin),
        ),
        notes: draft.notes.trim(),
    };
    return isOpeningEdited(reservation, draft.opensAt)
        ? replaceOpening(editedReservation, resolveTimeDraft(draft.opensAt, deviceTimeZone))
        : editedReservation;
}

/** A booking rule without a window keeps the booking offsets, as the window can be restored. */
export function listOffsetOptions(
    reservation: Reservation,
    opensAt: TimeDraft,
): readonly ReminderOffsetMin[] {
    const hasRule = reservation.bookingRuleId !== null && !isOpeningEdited(reservation, opensAt);
    return opensAt.date !== null || hasRule ? BOOKING_OFFSETS_MIN : STANDARD_OFFSETS_MIN;
}

export function isOpeningEdited(reservation: Reservation, opensAt: TimeDraft): boolean {
    return !isSameTimeDraft(opensAt, createOpeningDraft(reservation));
}

export function createOpeningDraft({ opensAt, opensOn }: Reservation): TimeDraft {
    return opensAt ? createTimeDraft(opensAt) : { ...EMPTY_TIME_DRAFT, date: opensOn };
}

/** Keeps a confirmed `arrivalDate`, and a closing that is not before `opensAt`. */
function replaceOpening(reservation: Reservation, opensAt: ZonedTime | null): Reservation {
    const { arrivalDate, closesOn, closesAt, isEstimate } = reservation;
    const shouldKeepClosing =
        opensAt !== null && closesOn !== null && getLocalDate(opensAt) <= closesOn;
    return {
        ...detachBooking(reservation),
        opensAt,
        ...(hasConfirmation(reservation) && { arrivalDate }),
        ...(shouldKeepClosing && { closesOn, closesAt, isEstimate }),
    };
}

function createStartDraft(
    { at }: Reservation,
    tripReservations: Reservation[],
    timeZones: TripTimeZones,
): TimeDraft {
    if (!at) {
        return { ...EMPTY_TIME_DRAFT, timeZone: findChosenTimeZone(tripReservations, timeZones) };
    }
    // Offsets that are equal on the stored date can differ on another, which needs a zone choice.
    const isZoneChosen = listTimeZoneOptions('at', at, timeZones).length > 1;
    return { ...createTimeDraft(at), timeZone: isZoneChosen ? at.timeZone : null };
}
