import type { ReactNode } from 'react';
import { TripDetail } from '../components/TripDetail/TripDetail';
import type { LocalDate } from '../domain/dates';
import type { Reservation } from '../domain/reservation';
import { Stack } from './Stack';

export type TripRoutes = {
    /** `reservationId` is the subject of the reminder, which is listed first. */
    TripDetail: { tripId: string; isFromReminder?: boolean; reservationId?: string };
    /** Without `tripId`, the other parameters prefill a new trip. */
    TripEditor: { tripId?: string; parkId?: string; startDate?: LocalDate };
    ReservationEditor: {
        tripId: string;
        reservationId?: string;
        prefill?: Partial<Pick<Reservation, 'type' | 'name' | 'url'>>;
    };
};

export function renderTripScreens(): ReactNode {
    return <Stack.Screen name="TripDetail" getComponent={() => TripDetail} />;
}
