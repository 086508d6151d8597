import { memo, type ReactNode } from 'react';
import type { Trip } from '../../domain/trip';
import { useFormatter } from '../../store/hooks';
import { PictureRow } from '../PictureRow/PictureRow';
import { TripStatus } from './TripStatus';
import { useTripSummary } from './useTripSummary';

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactNode {
    const { t, formatDateRange, joinFacts } = useFormatter();
    const { title, bookingCountText, openTrip } = useTripSummary(trip);
    return (
        <PictureRow
            parkId={trip.parkId}
            title={title}
            subtitle={joinFacts(
                formatDateRange(trip.startDate, trip.endDate),
                bookingCountText ?? t('trips.noBookings'),
            )}
            onPress={openTrip}
        >
            <TripStatus trip={trip} />
        </PictureRow>
    );
});
