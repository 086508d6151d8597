import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectRouteSections } from '../../store/trips.selectors';
import { EmptyTrips } from '../EmptyTrips/EmptyTrips';
import { TripList } from './TripList';

export function TripsScreen(): ReactNode {
    const sections = useAppSelector(selectRouteSections);
    return sections.length > 0 ? <TripList sections={sections} /> : <EmptyTrips />;
}
