import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTripPhase, type Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { AdBanner } from '../AdBanner/AdBanner';
import { BookingTimeline } from '../BookingTimeline/BookingTimeline';
import { Card } from '../Card/Card';
import { EntranceCost } from '../EntranceCost/EntranceCost';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { RemindersOffBanner } from './RemindersOffBanner';
import { ReservationList } from './ReservationList';
import { TripLinks } from './TripLinks';

interface TripBookingsProps {
    trip: Trip;
    isFromReminder?: boolean;
    pinnedReservationId?: string;
}

/** The Bookings tab. Reservations come first when `isFromReminder` or once `trip` has started. */
export const TripBookings = memo(function TripBookings({
    trip,
    isFromReminder,
    pinnedReservationId,
}: TripBookingsProps): ReactNode {
    const { t } = useTranslation();
    const phase = getTripPhase(trip, useAppSelector(selectToday));
    const areReservationsFirst = isFromReminder || phase !== 'upcoming';
    const reservationList = <ReservationList trip={trip} pinnedId={pinnedReservationId} />;

    return (
        <>
            <RemindersOffBanner />
            {areReservationsFirst && reservationList}
            {phase !== 'past' && <BookingTimeline trip={trip} />}
            {!areReservationsFirst && reservationList}
            <EntranceCost trip={trip} />
            {trip.notes !== '' && (
                <View>
                    <SectionHeader title={t('tripDetail.notes')} />
                    <Card>
                        <Text selectable>{trip.notes}</Text>
                    </Card>
                </View>
            )}
            <TripLinks trip={trip} />
            {!isFromReminder && <AdBanner parkId={trip.parkId} />}
        </>
    );
});
