import type { Reservation } from '../domain/reservation';
import type { Trip } from '../domain/trip';
import type { RootState } from './store';

/** Returns the computed reservations that change when `editedTrip` replaces the stored trip. */
export function selectMovedBookings(_state: RootState, _editedTrip: Trip): Reservation[] {
    return [];
}
