import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { hasRemindMeOffsets } from '../../domain/computedBookings';
import type { ReminderOffsetMin } from '../../domain/reminderOffsets';
import type { Reservation } from '../../domain/reservation';
import type { ReservationDraft } from '../../domain/reservationDraft';
import { useAppSelector } from '../../store/hooks';

/**
 * The form's `reminderOffsetsMin` field. The offsets of Remind me suit a sale, not an arrival, so
 * the default offsets replace them while `isDraftConfirmed`, unless the user has chosen others.
 */
export function useReminderOffsets(
    reservation: Reservation,
    isDraftConfirmed: boolean,
): [ReminderOffsetMin[], (offsetsMin: ReminderOffsetMin[]) => void] {
    const { setValue } = useFormContext<ReservationDraft>();
    const { field } = useController<ReservationDraft, 'reminderOffsetsMin'>({
        name: 'reminderOffsetsMin',
    });
    const defaultOffsetsMin = useAppSelector((state) => state.settings.defaultOffsetsMin);
    const [isUserChoice, setIsUserChoice] = useState(!hasRemindMeOffsets(reservation));
    const suggestedOffsetsMin = isDraftConfirmed
        ? defaultOffsetsMin
        : reservation.reminderOffsetsMin;

    useEffect(() => {
        if (!isUserChoice) {
            setValue('reminderOffsetsMin', suggestedOffsetsMin);
        }
    }, [isUserChoice, setValue, suggestedOffsetsMin]);

    function changeOffsets(offsetsMin: ReminderOffsetMin[]): void {
        setIsUserChoice(true);
        field.onChange(offsetsMin);
    }

    return [field.value, changeOffsets];
}
