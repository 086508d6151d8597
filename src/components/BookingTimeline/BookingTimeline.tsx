import type { ReactNode } from 'react';
import type { Trip } from '../../domain/trip';

/** The whole "When to book" section, with its header and the entry reservation notice. */
export function BookingTimeline(_props: { trip: Trip }): ReactNode {
    return null;
}
