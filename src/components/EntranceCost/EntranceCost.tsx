import type { ReactNode } from 'react';
import type { Trip } from '../../domain/trip';

/** The whole "Entrance cost" section, with its header. */
export function EntranceCost(_props: { trip: Trip }): ReactNode {
    return null;
}
