import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { sortReservations } from '../../domain/tripReservations';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectTripReservations } from '../../store/records.selectors';
import { AddButton } from '../Button/AddButton';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { ReservationTicket } from '../ReservationTicket/ReservationTicket';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { styles } from './style';

interface ReservationListProps {
    trip: Trip;
    /** The reservation to list first. */
    pinnedId?: string;
}

export function ReservationList({ trip, pinnedId }: ReservationListProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const reservations = useAppSelector((state) => selectTripReservations(state, trip.id));

    return (
        <View>
            <SectionHeader
                title={t('tripDetail.reservations')}
                action={
                    <AddButton
                        label={t('common.add')}
                        aria-label={t('tripDetail.addReservation')}
                        onPress={() =>
                            navigation.navigate('ReservationEditor', { tripId: trip.id })
                        }
                    />
                }
            />
            <View style={styles.tickets}>
                {sortReservations(reservations, pinnedId).map((reservation) => (
                    <ReservationTicket key={reservation.id} trip={trip} reservation={reservation} />
                ))}
            </View>
            {reservations.length === 0 && (
                <ListCard>
                    <ListRow
                        icon="ticket-confirmation-outline"
                        iconTone="neutral"
                        title={t('tripDetail.noReservationsTitle')}
                        subtitle={t('tripDetail.noReservationsMessage')}
                    />
                </ListCard>
            )}
        </View>
    );
}
