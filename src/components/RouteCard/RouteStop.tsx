import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getTripPhase, type Trip } from '../../domain/trip';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { FactsCaption } from '../FactsCaption/FactsCaption';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TripStatus } from '../TripCard/TripStatus';
import { useTripSummary } from '../TripCard/useTripSummary';
import { useStyles } from './style';

interface RouteStopProps {
    trip: Trip;
    index: number;
    isLast: boolean;
}

export const RouteStop = memo(function RouteStop({
    trip,
    index,
    isLast,
}: RouteStopProps): ReactNode {
    const { t, formatDateRange, formatNumber } = useFormatter();
    const styles = useStyles();
    const { title, parkName, bookingCountText, openTrip } = useTripSummary(trip);
    const phase = getTripPhase(trip, useAppSelector(selectToday));
    const isCurrent = phase === 'in_progress';

    return (
        <Touchable onPress={openTrip} style={styles.stop}>
            <View aria-hidden style={styles.track}>
                <View style={[styles.line, index > 0 && styles.visibleLine]} />
                <View style={[styles.node, isCurrent && styles.currentNode]}>
                    <Text
                        preset="fixedLabel"
                        color={isCurrent ? 'onAction' : 'positiveText'}
                        isBold
                    >
                        {formatNumber(index + 1)}
                    </Text>
                </View>
                <View style={[styles.line, !isLast && styles.visibleLine]} />
            </View>
            <View style={styles.stopText}>
                <Text preset="headline">{title}</Text>
                <FactsCaption
                    facts={[
                        parkName,
                        formatDateRange(trip.startDate, trip.endDate, 'dayMonth'),
                        bookingCountText ?? t('trips.noBookings'),
                    ]}
                />
                {phase !== 'upcoming' && <TripStatus trip={trip} />}
            </View>
            <Icon name="chevron-right" color="textSecondary" />
        </Touchable>
    );
});
