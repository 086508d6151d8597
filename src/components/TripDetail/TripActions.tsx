import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { CalendarButton } from '../CalendarButton/CalendarButton';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { NextStopButton } from './NextStopButton';
import { useStyles } from './style';

/** The buttons below the trip's dates. */
export function TripActions({ trip }: { trip: Trip }): ReactNode {
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const cellStyle = [styles.actionCell, !isStacked && styles.inlineActionCell];
    return (
        <View style={!isStacked && styles.actionRow}>
            <View style={cellStyle}>
                <CalendarButton tripId={trip.id} />
            </View>
            <View style={isStacked ? styles.horizontalDivider : styles.verticalDivider} />
            <View style={cellStyle}>
                <NextStopButton trip={trip} />
            </View>
        </View>
    );
}
