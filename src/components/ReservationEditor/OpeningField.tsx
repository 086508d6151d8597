import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import { isPendingBooking, type Reservation } from '../../domain/reservation';
import { isOpeningEdited, type ReservationDraft } from '../../domain/reservationDraft';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { ZonedTimeField } from '../ZonedTimeField/ZonedTimeField';
import { FieldNote } from './FieldNote';

interface OpeningFieldProps {
    parkId: string;
    reservation: Reservation;
}

export const OpeningField = memo(function OpeningField({
    parkId,
    reservation,
}: OpeningFieldProps): ReactNode {
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const draft = useWatch<ReservationDraft, 'opensAt'>({ name: 'opensAt' });
    const isComputed = reservation.bookingRuleId !== null && isPendingBooking(reservation);
    return (
        <ZonedTimeField name="opensAt" park={getPark(parkId)} defaultDate={today}>
            {isComputed && (
                <FieldNote
                    icon="information-outline"
                    text={
                        isOpeningEdited(reservation, draft)
                            ? t('reservationEditor.typedOpening')
                            : t('reservationEditor.computedOpening')
                    }
                />
            )}
        </ZonedTimeField>
    );
});
