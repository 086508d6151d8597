import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectNextStop } from '../../store/trips.selectors';
import { TripActionButton } from './TripActionButton';

/** Opens the trip that follows `trip` on its route, or starts one. */
export function NextStopButton({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const nextStop = useAppSelector((state) => selectNextStop(state, trip));

    if (nextStop) {
        return (
            <TripActionButton
                icon="map-marker-path"
                label={t('tripDetail.nextStop')}
                aria-label={t('booking.actionLabel', {
                    action: t('tripDetail.nextStop'),
                    name: getPark(nextStop.parkId).name,
                })}
                onPress={() => navigation.push('TripDetail', { tripId: nextStop.id })}
            />
        );
    }
    return (
        <TripActionButton
            icon="map-marker-plus-outline"
            label={t('tripDetail.addNextPark')}
            onPress={() => navigation.navigate('NextParkPicker', { tripId: trip.id })}
        />
    );
}
