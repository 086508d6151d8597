import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { getPark } from '../../catalog/parks';
import { NO_BOOKING_RULE } from '../../domain/computedBookings';
import { toInstant } from '../../domain/dates';
import type { Reservation } from '../../domain/reservation';
import {
    createOpeningDraft,
    createReservationDraft,
    createReservationDraftSchema,
    type ReservationDraft,
} from '../../domain/reservationDraft';
import type { Trip } from '../../domain/trip';
import type { StackRoutes } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { selectTripReservations } from '../../store/records.selectors';

type EditorParams = StackRoutes['ReservationEditor'];

interface EditedReservation {
    /** The record to which the form's values are applied. */
    reservation: Reservation;
    isNew: boolean;
}

export function useReservationForm(
    trip: Trip,
    params: EditorParams,
): EditedReservation & { form: UseFormReturn<ReservationDraft> } {
    const { reservation, isNew } = useEditedReservation(params);
    const tripReservations = useAppSelector((state) => selectTripReservations(state, trip.id));
    const deviceTimeZone = useAppSelector(selectTimeZone);
    const timeZones = { deviceTimeZone, parkTimeZone: getPark(trip.parkId).timeZone };
    const [defaultValues] = useState(() =>
        createReservationDraft(reservation, tripReservations, timeZones),
    );
    const form = useForm({
        defaultValues,
        resolver: valibotResolver(createReservationDraftSchema(reservation, timeZones)),
    });

    // A screen above this one can move the trip. The outdated opening would then count as typed.
    const { getFieldState, getValues, resetField } = form;
    useEffect(() => {
        const openingDraft = createOpeningDraft(reservation);
        const isOutdated = !shallowEqual(getValues('opensAt'), openingDraft);
        if (isOutdated && !getFieldState('opensAt').isDirty) {
            resetField('opensAt', { defaultValue: openingDraft });
        }
    }, [reservation, getFieldState, getValues, resetField]);

    return { form, reservation, isNew };
}

/** Keeps returning a reservation after its deletion, while the editor closes. */
function useEditedReservation({ tripId, reservationId, prefill }: EditorParams): EditedReservation {
    const { clock, createUuid } = useServices();
    const defaultOffsetsMin = useAppSelector((state) => state.settings.defaultOffsetsMin);
    const storedReservation = useAppSelector((state) =>
        reservationId ? state.reservations[reservationId] : undefined,
    );

    function createReservation(): Reservation {
        const now = toInstant(clock.getNowMs());
        return {
            ...NO_BOOKING_RULE,
            id: createUuid(),
            tripId,
            type: prefill?.type ?? 'campsite',
            name: prefill?.name ?? '',
            url: prefill?.url ?? null,
            confirmation: '',
            at: null,
            opensAt: null,
            reminderOffsetsMin: defaultOffsetsMin,
            notes: '',
            createdAt: now,
            updatedAt: now,
        };
    }

    const [initialReservation] = useState(() => storedReservation ?? createReservation());
    return {
        reservation: storedReservation ?? initialReservation,
        isNew: initialReservation.id !== reservationId,
    };
}
