import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import type { BrowserPage } from '../../navigation/parkRoutes';
import { useAppNavigation } from '../../navigation/routes';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { AddButton } from '../Button/AddButton';
import { ParkImage } from '../ParkImage/ParkImage';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** Keeps the trip's dates in view while booking, and leads to the reservation editor. */
export function TripBar({ trip, page }: { trip: Trip; page: BrowserPage }): ReactNode {
    const { t, formatDateRange } = useFormatter();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isLargeText = useIsLargeText();
    const hasPicture = !useIsStackedLayout();
    const { reservationId, reservationType = 'other', title, url } = page;

    function openEditor(): void {
        navigation.navigate(
            'ReservationEditor',
            reservationId
                ? { tripId: trip.id, reservationId, shouldFocusConfirmation: true }
                : { tripId: trip.id, prefill: { type: reservationType, name: title, url } },
        );
    }

    return (
        <View style={styles.tripBar}>
            <View style={[styles.tripBarRow, isLargeText && styles.stackedTripBarRow]}>
                <View accessible style={[styles.tripDates, isLargeText && styles.stackedTripDates]}>
                    {hasPicture && (
                        <ParkImage
                            parkId={trip.parkId}
                            size="thumbnail"
                            style={styles.tripPicture}
                        />
                    )}
                    <View style={styles.tripDatesText}>
                        <Text preset="caption" color="textSecondary">
                            {t('browser.tripDates')}
                        </Text>
                        <Text preset="headline">
                            {formatDateRange(trip.startDate, trip.endDate, 'dayMonth')}
                        </Text>
                    </View>
                </View>
                <AddButton
                    label={
                        reservationId ? t('browser.addConfirmation') : t('browser.addReservation')
                    }
                    onPress={openEditor}
                />
            </View>
        </View>
    );
}
