import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingOpening } from '../../domain/bookingOpenings';
import { getOpeningStatus } from '../../domain/bookingStatus';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNowMs } from '../../store/locale.selectors';
import { OpeningStatusText } from '../BookingTimeline/OpeningStatusText';
import { OpeningTimeText } from '../BookingTimeline/OpeningTimeText';
import { REMINDER_APPEARANCE } from '../BookingTimeline/reminderAppearance';
import type { BookingActions } from '../BookingTimeline/useBookingActions';
import { useBookingText } from '../BookingTimeline/useBookingText';
import { useReminderState } from '../BookingTimeline/useReminderState';
import { Button } from '../Button/Button';
import { Pill } from '../Pill/Pill';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface ReleaseCardProps {
    opening: BookingOpening;
    actions: BookingActions;
}

export function ReleaseCard({ opening, actions }: ReleaseCardProps): ReactNode {
    const { t, formatPercent } = useFormatter();
    const { formatReleaseKind, formatEstimateCaveat } = useBookingText();
    const styles = useStyles();
    const status = getOpeningStatus(opening, useAppSelector(selectNowMs));
    const { share, results, note } = opening.release;
    const remarks = [
        results && t('booking.results', { results }),
        note,
        formatEstimateCaveat(opening),
        status === 'upcoming' && !opening.window.opensAt && t('booking.caveat.unknownHour'),
    ].filter((remark) => typeof remark === 'string');

    return (
        <View style={styles.release}>
            <View style={styles.releaseHeader}>
                <Text role="heading" preset="overline" color="textSecondary" style={styles.shrink}>
                    {formatReleaseKind(opening)}
                </Text>
                {share !== null && (
                    <Text preset="micro" color="textSecondary" style={styles.shrink}>
                        {t('booking.share', { percent: formatPercent(share) })}
                    </Text>
                )}
            </View>
            <OpeningStatusText preset="headline" opening={opening} status={status} />
            <OpeningTimeText opening={opening} status={status} />
            {remarks.map((remark) => (
                <Prose key={remark} preset="caption" color="textSecondary">
                    {remark}
                </Prose>
            ))}
            <ReminderControls opening={opening} actions={actions} />
        </View>
    );
}

function ReminderControls({ opening, actions }: ReleaseCardProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const reminderState = useReminderState(opening);
    const isOpen = getOpeningStatus(opening, useAppSelector(selectNowMs)) === 'open';
    if (reminderState === 'booked' || reminderState === 'unavailable') {
        return null;
    }

    const { reservation } = opening;
    const { icon, labelKey } = REMINDER_APPEARANCE[reminderState];
    return (
        <View style={styles.releaseActions}>
            {reservation ? (
                <>
                    <Pill
                        icon={icon}
                        tone={reminderState === 'set' ? 'positive' : 'warning'}
                        label={t(labelKey)}
                    />
                    <Button
                        isSmall
                        variant="destructiveText"
                        label={t('booking.removeReminder')}
                        onPress={() => actions.removeReminder(reservation.id)}
                        style={styles.releaseButton}
                    />
                </>
            ) : (
                <Button
                    isSmall
                    icon={icon}
                    label={t(isOpen ? 'booking.remindBeforeClosing' : labelKey)}
                    onPress={() => actions.addReminder(opening)}
                    style={styles.releaseButton}
                />
            )}
        </View>
    );
}
