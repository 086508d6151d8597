import type { ReactNode } from 'react';
import type { LocalDate } from '../domain/dates';
import type { Reservation } from '../domain/reservation';

export type TripRoutes = {
    TripDetail: { tripId: string; isFromReminder?: boolean };
    /** Without `tripId`, the other parameters prefill a new trip. */
    TripEditor: { tripId?: string; parkId?: string; startDate?: LocalDate };
    ReservationEditor: {
        tripId: string;
        reservationId?: string;
        prefill?: Partial<Pick<Reservation, 'type' | 'name' | 'url'>>;
    };
};

export function renderTripScreens(): ReactNode {
    return null;
}
