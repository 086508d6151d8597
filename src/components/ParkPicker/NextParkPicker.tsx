import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectNextParks } from '../../store/trips.selectors';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { ParkSearchScreen } from './ParkSearchScreen';

/** Starts a new trip on the end date of the trip `tripId`. */
export function NextParkPicker({ route, navigation }: ScreenProps<'NextParkPicker'>): ReactNode {
    const { t } = useTranslation();
    const trip = useAppSelector((state) => state.trips[route.params.tripId]);
    const nextParks = useAppSelector((state) => trip && selectNextParks(state, trip));
    if (!trip) {
        return <DeletedTripScreen />;
    }
    const origin = getPark(trip.parkId);
    return (
        <ParkSearchScreen
            title={t('tripDetail.addNextPark')}
            caption={t('parkPicker.distanceOrigin', { park: origin.name })}
            origin={origin}
            suggestions={nextParks}
            onSelect={(parkId) =>
                navigation.replace('TripEditor', {
                    parkId,
                    startDate: trip.endDate,
                    previousTripId: trip.id,
                })
            }
        />
    );
}
