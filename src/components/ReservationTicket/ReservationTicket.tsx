import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTripMismatch } from '../../catalog/reservationRules';
import type { Reservation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';
import { useAppNavigation } from '../../navigation/routes';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { Text } from '../Text/Text';
import { ConfirmationRow } from './ConfirmationRow';
import { PendingBooking } from './PendingBooking';
import { useStyles } from './style';
import { TicketDivider } from './TicketDivider';
import { TicketHeader } from './TicketHeader';

interface ReservationTicketProps {
    trip: Trip;
    reservation: Reservation;
}

export const ReservationTicket = memo(function ReservationTicket({
    trip,
    reservation,
}: ReservationTicketProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const mismatch = getTripMismatch(reservation, trip);
    const editorParams = { tripId: trip.id, reservationId: reservation.id };

    function openEditor(): void {
        navigation.navigate('ReservationEditor', editorParams);
    }

    function editConfirmation(): void {
        navigation.navigate('ReservationEditor', {
            ...editorParams,
            shouldFocusConfirmation: true,
        });
    }

    return (
        <View style={styles.ticket}>
            <TicketHeader trip={trip} reservation={reservation} onPress={openEditor} />
            <TicketDivider />
            <PendingBooking trip={trip} reservation={reservation} />
            <ConfirmationRow code={reservation.confirmation.trim()} onAddCode={editConfirmation} />
            {reservation.notes !== '' && (
                <View style={styles.notes}>
                    <Text preset="caption" color="textSecondary" selectable>
                        {reservation.notes}
                    </Text>
                </View>
            )}
            {mismatch !== null && (
                <StatusBanner
                    icon="calendar-alert"
                    message={t(`reservationTicket.${mismatch}`)}
                    style={styles.warning}
                />
            )}
        </View>
    );
});
