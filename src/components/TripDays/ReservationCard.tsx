import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalTime } from '../../domain/dates';
import { isPendingBooking, type Reservation } from '../../domain/reservation';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { RESERVATION_TYPE_ICONS } from '../Icon/reservationTypeIcons';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { EntryCard } from './EntryCard';
import { useStyles } from './style';

interface ReservationCardProps {
    reservation: Reservation;
    time: LocalTime | null;
}

export function ReservationCard({ reservation, time }: ReservationCardProps): ReactNode {
    const { t } = useTranslation();
    const { DirectionView } = useServices();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const { id: reservationId, tripId, type, name } = reservation;
    const code = reservation.confirmation.trim();

    return (
        <EntryCard
            icon={RESERVATION_TYPE_ICONS[type]}
            tone="brandAccent"
            time={time}
            accessibilityHint={t('reservationTicket.editHint')}
            onPress={() => navigation.navigate('ReservationEditor', { tripId, reservationId })}
        >
            <Text preset="headline">{name}</Text>
            <View style={styles.reservationFacts}>
                <Text preset="caption" color="textSecondary">
                    {code ? t('days.booked') : t(`reservationTypes.${type}`)}
                </Text>
                {code !== '' && (
                    <DirectionView direction="ltr" style={styles.shrink}>
                        <Text preset="label" style={styles.code}>
                            {code}
                        </Text>
                    </DirectionView>
                )}
                {isPendingBooking(reservation) && (
                    <Pill tone="attention" label={t('reservationTicket.toBook')} />
                )}
            </View>
        </EntryCard>
    );
}
