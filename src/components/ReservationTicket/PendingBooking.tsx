import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import { findRelease } from '../../catalog/reservationRules';
import { getOpeningStatus } from '../../domain/bookingStatus';
import type { Reservation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';
import { getBookingUrl, getPendingSchedule } from '../../domain/tripReservations';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs, selectToday } from '../../store/locale.selectors';
import { useBookingText } from '../BookingTimeline/useBookingText';
import { Button } from '../Button/Button';
import { Pill } from '../Pill/Pill';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface PendingBookingProps {
    trip: Trip;
    reservation: Reservation;
}

/** The opening and booking link of a reservation that is still to book, until the trip ends. */
export function PendingBooking({ trip, reservation }: PendingBookingProps): ReactNode {
    const { t } = useTranslation();
    const { formatStatus, formatOpeningTime, formatClosingTime } = useBookingText();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const openBrowser = useOpenBrowser();
    const today = useAppSelector(selectToday);
    const park = getPark(trip.parkId);
    const release = findRelease(reservation);
    const schedule = getPendingSchedule(reservation, release, park.timeZone);
    const status = useAppSelector(
        (state) => schedule && getOpeningStatus(schedule, selectNowMs(state)),
    );
    if (!schedule || !status || trip.endDate < today) {
        return null;
    }

    const closingTime = formatClosingTime(schedule);
    const action = release?.kind === 'lottery' ? t('booking.apply') : t('booking.book');
    const url = getBookingUrl(reservation, park);
    const isOpen = status === 'open';
    const isButtonInline = !isOpen && !isStacked;
    const { id: reservationId, name } = reservation;
    const bookButton = url !== null && (
        <Button
            variant={isOpen ? 'primary' : 'tonal'}
            label={action}
            aria-label={t('booking.actionLabel', { action, name })}
            trailingIcon="arrow-top-right"
            isSmall={isButtonInline}
            onPress={() => openBrowser({ url, title: name, tripId: trip.id, reservationId })}
            style={!isButtonInline && styles.wideButton}
        />
    );
    return (
        <View style={styles.pending}>
            <View style={styles.pendingHeader}>
                <View style={styles.pendingStatus}>
                    <Pill tone="attention" label={t('reservationTicket.toBook')} />
                    <Text
                        preset="label"
                        color={isOpen ? 'positiveText' : 'textPrimary'}
                        style={styles.shrink}
                    >
                        {formatStatus(schedule, status)}
                    </Text>
                </View>
                {isButtonInline && bookButton}
            </View>
            {status === 'upcoming' && (
                <Text preset="caption" color="textSecondary">
                    {formatOpeningTime(schedule)}
                </Text>
            )}
            {closingTime !== null && status !== 'closed' && (
                <Text preset="caption" color="textSecondary">
                    {t('booking.status.closesOn', { date: closingTime })}
                </Text>
            )}
            {!isButtonInline && bookButton}
        </View>
    );
}
