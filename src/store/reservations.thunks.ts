import * as v from 'valibot';
import { recomputeReservation } from '../catalog/reservationRules';
import { reservationSchema, type Reservation } from '../domain/reservation';
import { commitChanges } from './commit.thunks';
import { requireTrip } from './records.selectors';
import { requestReminderPermissionOnce } from './reminderPermission.thunks';
import type { AppThunk } from './store';

/** Creates or replaces `reservation`, with its computed window and timestamps updated. */
export function saveReservation(reservation: Reservation): AppThunk {
    return async (dispatch) => {
        await dispatch(
            commitChanges((state, now) => {
                const createdAt = state.reservations[reservation.id]?.createdAt ?? now;
                const trip = requireTrip(state, reservation.tripId);
                const record = {
                    ...recomputeReservation(reservation, trip),
                    createdAt,
                    updatedAt: now,
                };
                return { reservations: [v.parse(reservationSchema, record)] };
            }),
        );
        // The editor closes without waiting for the answer to the system prompt.
        void dispatch(requestReminderPermissionOnce([reservation]));
    };
}

export function deleteReservation(reservationId: string): AppThunk {
    return commitChanges(() => ({ deletedReservationIds: [reservationId] }));
}
