import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { formatTripLength } from '../../i18n/tripText';
import { useFormatter } from '../../store/hooks';
import { FactsCaption } from '../FactsCaption/FactsCaption';
import { ParkImage } from '../ParkImage/ParkImage';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { CountdownPill } from './CountdownPill';
import { useStyles } from './style';
import { useTripSummary } from './useTripSummary';

export const TripCard = memo(function TripCard({ trip }: { trip: Trip }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const { title, parkName, bookingCountText, openTrip } = useTripSummary(trip);
    return (
        <Touchable onPress={openTrip} style={styles.card}>
            <ParkImage parkId={trip.parkId} size="card" style={styles.picture} />
            <View style={styles.body}>
                <View style={styles.text}>
                    <Text preset="headline">{title}</Text>
                    <FactsCaption
                        facts={[
                            parkName,
                            formatter.formatDateRange(trip.startDate, trip.endDate),
                            formatTripLength(trip, formatter),
                        ]}
                    />
                </View>
                {bookingCountText ? (
                    <Pill tone="positive" icon="ticket-confirmation" label={bookingCountText} />
                ) : (
                    <Pill label={formatter.t('trips.noBookings')} />
                )}
            </View>
            <CountdownPill dates={trip} />
        </Touchable>
    );
});
