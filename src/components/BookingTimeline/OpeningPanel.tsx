import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingOpening } from '../../domain/bookingOpenings';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { BookButton } from './BookButton';
import { OpeningTimeCells } from './OpeningTimeCells';
import { REMINDER_APPEARANCE } from './reminderAppearance';
import { useStyles } from './style';
import type { BookingActions } from './useBookingActions';
import { useBookingText } from './useBookingText';
import { useReminderState } from './useReminderState';

const BUTTON_VARIANTS = { available: 'primary', set: 'tonal', silent: 'secondary' } as const;

interface OpeningPanelProps {
    opening: BookingOpening;
    actions: BookingActions;
    onShowDetails(opening: BookingOpening): void;
}

export function OpeningPanel(props: OpeningPanelProps): ReactNode {
    const { opening } = props;
    const { release, window } = opening;
    const { t } = useTranslation();
    const { formatEstimateCaveat } = useBookingText();
    const styles = useStyles();
    const caveats = [
        formatEstimateCaveat(opening),
        release.timeBasis === 'platform_default' && t('booking.caveat.usualHour'),
        !window.opensAt && t('booking.caveat.unknownHour'),
    ].filter((caveat) => typeof caveat === 'string');

    return (
        <View style={styles.panel}>
            <OpeningTimeCells window={window} />
            {caveats.map((caveat) => (
                <Text key={caveat} preset="caption" color="textSecondary">
                    {caveat}
                </Text>
            ))}
            <PanelButton {...props} />
        </View>
    );
}

function PanelButton({ opening, actions, onShowDetails }: OpeningPanelProps): ReactNode {
    const { t } = useTranslation();
    const { formatTitle } = useBookingText();
    const styles = useStyles();
    const reminderState = useReminderState(opening);
    if (reminderState === 'booked') {
        return null;
    }
    if (reminderState === 'unavailable') {
        return <BookButton rule={opening.rule} opening={opening} actions={actions} />;
    }

    const { icon, labelKey } = REMINDER_APPEARANCE[reminderState];
    const handlePress = reminderState === 'available' ? actions.addReminder : onShowDetails;
    return (
        <Button
            variant={BUTTON_VARIANTS[reminderState]}
            icon={icon}
            label={t(labelKey)}
            aria-label={t('booking.actionLabel', {
                action: t(labelKey),
                name: formatTitle(opening),
            })}
            onPress={() => handlePress(opening)}
            style={styles.panelButton}
        />
    );
}
