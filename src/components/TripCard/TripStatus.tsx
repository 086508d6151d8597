import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTripPhase, type Trip } from '../../domain/trip';
import { formatTripStatus } from '../../i18n/tripText';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { selectIsTripVisited } from '../../store/trips.selectors';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** The countdown or current day of `trip`; after it, whether it is in the passport. */
export function TripStatus({ trip }: { trip: Trip }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const isVisited = useAppSelector((state) => selectIsTripVisited(state, trip));
    const isPast = getTripPhase(trip, today) === 'past';
    if (isPast && !isVisited) {
        return null;
    }
    return (
        <View style={styles.iconLabel}>
            {isPast && <Icon name="check-decagram" size={14} color="positiveText" />}
            <Text preset="caption" color="positiveText" isBold style={styles.text}>
                {isPast ? formatter.t('trips.visited') : formatTripStatus(trip, today, formatter)}
            </Text>
        </View>
    );
}
