import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingOpening } from '../../domain/bookingOpenings';
import { BookButton } from '../BookingTimeline/BookButton';
import { REMINDER_APPEARANCE } from '../BookingTimeline/reminderAppearance';
import { useBookingActions } from '../BookingTimeline/useBookingActions';
import { useReminderState } from '../BookingTimeline/useReminderState';
import { Button } from '../Button/Button';
import { Pill } from '../Pill/Pill';

export function NextBookingAction({ opening }: { opening: BookingOpening }): ReactNode {
    const { t } = useTranslation();
    const actions = useBookingActions(opening.trip.id);
    const reminderState = useReminderState(opening);
    if (reminderState === 'booked' || reminderState === 'unavailable') {
        return <BookButton rule={opening.rule} opening={opening} actions={actions} />;
    }

    const { icon, labelKey } = REMINDER_APPEARANCE[reminderState];
    if (reminderState !== 'available') {
        return (
            <Pill
                icon={icon}
                tone={reminderState === 'set' ? 'positive' : 'warning'}
                label={t(labelKey)}
            />
        );
    }
    return (
        <Button
            isSmall
            variant="highlight"
            icon={icon}
            label={t(labelKey)}
            onPress={() => actions.addReminder(opening)}
        />
    );
}
