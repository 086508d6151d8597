import type { ReactNode } from 'react';
import type { Trip } from '../../domain/trip';

export function TripPacking(_props: { trip: Trip }): ReactNode {
    return null;
}
