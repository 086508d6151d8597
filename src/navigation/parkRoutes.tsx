import type { ReactNode } from 'react';
import type { ReservationType } from '../domain/reservation';

export type ParkRoutes = {
    ParkDetail: { parkId: string };
    /** With `tripId`, the browser offers to add a reservation to that trip. */
    Browser: {
        url: string;
        title: string;
        tripId?: string;
        reservationType?: ReservationType;
        reservationId?: string;
    };
};

export function renderParkScreens(): ReactNode {
    return null;
}
