import { shallowEqual } from 'react-redux';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { resolveTripTitle } from '../../domain/tripTitle';
import { formatBookingCount } from '../../i18n/tripText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectTripReservations } from '../../store/records.selectors';

interface TripSummary {
    title: string;
    /** `null` when `title` contains it. */
    parkName: string | null;
    /** `null` when the trip has no reservations. */
    bookingCountText: string | null;
    openTrip(): void;
}

/** Supplies what every list entry of `trip` shows and does. */
export function useTripSummary(trip: Trip): TripSummary {
    const formatter = useFormatter();
    const navigation = useAppNavigation();
    const reservations = useAppSelector(
        (state) => selectTripReservations(state, trip.id),
        shallowEqual,
    );
    const park = getPark(trip.parkId);
    const title = resolveTripTitle(trip.title, park);
    return {
        title,
        parkName: title.includes(park.name) ? null : park.name,
        bookingCountText: formatBookingCount(reservations, formatter),
        openTrip: () => navigation.navigate('TripDetail', { tripId: trip.id }),
    };
}
