import type { ReactNode } from 'react';
import { Browser } from '../components/Browser/Browser';
import { GoogleMap } from '../components/GoogleMap/GoogleMap';
import { ParkDetail } from '../components/ParkDetail/ParkDetail';
import type { ReservationType } from '../domain/reservation';
import { Stack } from './Stack';

export interface BrowserPage {
    url: string;
    title: string;
    /** Makes the browser show the trip's dates and offer a reservation named `title`. */
    tripId?: string;
    reservationType?: ReservationType;
    /** Makes the browser offer this reservation of the trip instead of a new one. */
    reservationId?: string;
}

export type ParkRoutes = {
    ParkDetail: { parkId: string };
    /** Open it with `useOpenBrowser`. */
    Browser: BrowserPage;
    /** Open it with `useOpenMap`. */
    GoogleMap: { parkId: string };
};

// From iOS 26 a swipe anywhere goes back, which would close a checkout page or interrupt a pan.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function renderParkScreens(): ReactNode {
    return (
        <>
            <Stack.Screen name="ParkDetail" getComponent={() => ParkDetail} />
            <Stack.Screen
                name="Browser"
                getComponent={() => Browser}
                options={EDGE_SWIPE_OPTIONS}
            />
            <Stack.Screen
                name="GoogleMap"
                getComponent={() => GoogleMap}
                options={EDGE_SWIPE_OPTIONS}
            />
        </>
    );
}
