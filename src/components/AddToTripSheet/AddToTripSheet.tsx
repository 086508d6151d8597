import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectActiveParkTrips } from '../../store/planItems.selectors';
import { NoTripSheet } from './NoTripSheet';
import { TripDaySheet } from './TripDaySheet';

interface AddToTripSheetProps {
    parkId: string;
    kind: 'hike' | 'drive';
    catalogId: string;
    name: string;
    onClose(): void;
}

/** Adds a hike or drive to a current or upcoming trip to its park, or offers to plan one. */
export function AddToTripSheet({ parkId, onClose, ...outing }: AddToTripSheetProps): ReactNode {
    const trips = useAppSelector((state) => selectActiveParkTrips(state, parkId));
    const [tripIndex, setTripIndex] = useState(0);
    const trip = trips[tripIndex];
    if (!trip) {
        return <NoTripSheet parkId={parkId} outing={outing} onClose={onClose} />;
    }
    return (
        <TripDaySheet
            outing={outing}
            trips={trips}
            trip={trip}
            onSelectTrip={setTripIndex}
            onClose={onClose}
        />
    );
}
