import type { ReactNode } from 'react';
import { NewTripParkPicker } from '../components/ParkPicker/NewTripParkPicker';
import { NextParkPicker } from '../components/ParkPicker/NextParkPicker';
import { ParkPicker } from '../components/ParkPicker/ParkPicker';
import { ReservationEditor } from '../components/ReservationEditor/ReservationEditor';
import { TripDetail } from '../components/TripDetail/TripDetail';
import { TripEditor } from '../components/TripEditor/TripEditor';
import type { LocalDate } from '../domain/dates';
import type { OutingReference } from '../domain/outings';
import type { Reservation } from '../domain/reservation';
import { Stack } from './Stack';

export type TripRoutes = {
    /** `reservationId` is the subject of the reminder, which is listed first. */
    TripDetail: { tripId: string; isFromReminder?: boolean; reservationId?: string };
    /** Without `tripId`, `parkId` and the other parameters prefill a new trip. */
    TripEditor: {
        tripId?: string;
        parkId?: string;
        startDate?: LocalDate;
        /** A hike or drive of `parkId` to plan in the new trip. */
        outing?: OutingReference;
        /** The preceding stop of a road trip, whose screen the new trip replaces. */
        previousTripId?: string;
    };
    ParkPicker: { selectedParkId: string };
    NewTripParkPicker: undefined;
    NextParkPicker: { tripId: string };
    ReservationEditor: {
        tripId: string;
        reservationId?: string;
        shouldFocusConfirmation?: boolean;
        prefill?: Partial<Pick<Reservation, 'type' | 'name' | 'url'>>;
    };
};

export function renderTripScreens(): ReactNode {
    return (
        <>
            <Stack.Screen name="TripDetail" getComponent={() => TripDetail} />
            <Stack.Screen name="TripEditor" getComponent={() => TripEditor} />
            <Stack.Screen name="ParkPicker" getComponent={() => ParkPicker} />
            <Stack.Screen name="NewTripParkPicker" getComponent={() => NewTripParkPicker} />
            <Stack.Screen name="NextParkPicker" getComponent={() => NextParkPicker} />
            <Stack.Screen name="ReservationEditor" getComponent={() => ReservationEditor} />
        </>
    );
}
