import * as v from 'valibot';
import { reservationSchema, type Reservation } from '../domain/reservation';
import { commitChanges } from './commit.thunks';
import { requestReminderPermissionOnce } from './reminders.thunks';
import type { AppThunk } from './store';

/** Creates or replaces `reservation` and sets its timestamps. */
export function saveReservation(reservation: Reservation): AppThunk {
    return async (dispatch) => {
        await dispatch(
            commitChanges((state, now) => {
                const createdAt = state.reservations[reservation.id]?.createdAt ?? now;
                const record = { ...reservation, createdAt, updatedAt: now };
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
