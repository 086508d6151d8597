import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { PictureRow } from '../PictureRow/PictureRow';
import { Text } from '../Text/Text';
import { useStyles } from './style';
import { TripStatus } from './TripStatus';
import { useTripSummary } from './useTripSummary';

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactNode {
    const { t, formatDateRange, joinFacts } = useFormatter();
    const styles = useStyles();
    const { title, parkName, bookingCountText, openTrip } = useTripSummary(trip);
    return (
        <PictureRow
            parkId={trip.parkId}
            title={title}
            subtitle={joinFacts(parkName, formatDateRange(trip.startDate, trip.endDate))}
            onPress={openTrip}
            style={styles.row}
        >
            <View style={styles.facts}>
                <TripStatus trip={trip} />
                <View style={styles.iconLabel}>
                    <Icon name="ticket-confirmation-outline" size={14} color="textSecondary" />
                    <Text preset="caption" color="textSecondary" style={styles.text}>
                        {bookingCountText ?? t('trips.noBookings')}
                    </Text>
                </View>
            </View>
        </PictureRow>
    );
});
