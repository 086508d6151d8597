import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import { addDays } from '../../domain/dates';
import type { ReservationDraft } from '../../domain/reservationDraft';
import { resolveTimeDraft } from '../../domain/timeDraft';
import type { Trip } from '../../domain/trip';
import { isOutsideTripDates } from '../../domain/tripReservations';
import { useAppSelector } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { ZonedTimeField } from '../ZonedTimeField/ZonedTimeField';
import { FieldNote } from './FieldNote';

interface StartFieldProps {
    trip: Trip;
    /** The day of the trip that the date picker starts on. */
    tripDayIndex: number;
}

export const StartField = memo(function StartField({
    trip,
    tripDayIndex,
}: StartFieldProps): ReactNode {
    const { t } = useTranslation();
    const park = getPark(trip.parkId);
    const draft = useWatch<ReservationDraft, 'at'>({ name: 'at' });
    const at = resolveTimeDraft(draft, useAppSelector(selectTimeZone));
    return (
        <ZonedTimeField name="at" park={park} defaultDate={addDays(trip.startDate, tripDayIndex)}>
            {isOutsideTripDates({ at }, trip, park.timeZone) && (
                <FieldNote
                    icon="calendar-alert"
                    color="warningText"
                    text={t('reservationTicket.outsideTrip')}
                />
            )}
        </ZonedTimeField>
    );
});
