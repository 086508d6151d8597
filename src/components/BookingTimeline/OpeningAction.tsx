import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { OpeningStatus } from '../../domain/bookingStatus';
import { getHitSlop } from '../../theme/layout';
import { IconButton } from '../Button/IconButton';
import { BookButton } from './BookButton';
import { REMINDER_APPEARANCE } from './reminderAppearance';
import { BELL_BUTTON_SIZE, useStyles } from './style';
import type { BookingActions } from './useBookingActions';
import { useBookingText } from './useBookingText';
import { useReminderState } from './useReminderState';

interface OpeningActionProps {
    opening: BookingOpening;
    status: OpeningStatus;
    actions: BookingActions;
    onShowDetails(opening: BookingOpening): void;
}

/** The one compact control of a row: a bell before the window opens, and a link while it is open. */
export function OpeningAction({
    opening,
    status,
    actions,
    onShowDetails,
}: OpeningActionProps): ReactNode {
    const { t } = useTranslation();
    const { formatTitle } = useBookingText();
    const styles = useStyles();
    const reminderState = useReminderState(opening);
    if (status === 'closed' || reminderState === 'booked') {
        return null;
    }
    if (status === 'open' || reminderState === 'unavailable') {
        return <BookButton rule={opening.rule} opening={opening} actions={actions} />;
    }

    const { icon, labelKey } = REMINDER_APPEARANCE[reminderState];
    const handlePress = reminderState === 'available' ? actions.addReminder : onShowDetails;
    return (
        <IconButton
            icon={icon}
            tone={reminderState === 'set' ? 'positive' : 'muted'}
            label={t('booking.actionLabel', { action: t(labelKey), name: formatTitle(opening) })}
            hitSlop={getHitSlop(BELL_BUTTON_SIZE, BELL_BUTTON_SIZE)}
            onPress={() => handlePress(opening)}
            style={styles.bellButton}
        />
    );
}
