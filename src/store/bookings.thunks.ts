import * as v from 'valibot';
import { getBookingRule } from '../catalog/bookingRules';
import type { BookingOpening } from '../domain/bookingOpenings';
import { createComputedBooking, detachBooking, hasUserInput } from '../domain/computedBookings';
import { reservationSchema } from '../domain/reservation';
import { selectOpeningReservation, selectOutdatedBookings } from './bookingWindows.selectors';
import { commitChanges } from './commit.thunks';
import { selectTripReservations } from './records.selectors';
import { requestReminderPermissionOnce } from './reminderPermission.thunks';
import type { AppThunk } from './store';

/** Stores a reservation to book `opening`, unless one exists, and requests reminder permission. */
export function addBookingReminder(opening: BookingOpening): AppThunk {
    return async (dispatch, getState, { services }) => {
        await dispatch(
            commitChanges((state, now) => {
                if (selectOpeningReservation(state, opening)) {
                    return {};
                }
                const booking = createComputedBooking(opening, services.createUuid(), now);
                return { reservations: [v.parse(reservationSchema, booking)] };
            }),
        );
        const reservations = selectTripReservations(getState(), opening.trip.id);
        await dispatch(requestReminderPermissionOnce(reservations));
    };
}

/** Deletes a computed reservation. One that holds user input loses only its booking window. */
export function removeBookingReminder(reservationId: string): AppThunk {
    return commitChanges((state, now) => {
        const reservation = state.reservations[reservationId];
        if (!reservation?.bookingRuleId) {
            return {};
        }
        if (!hasUserInput(reservation, getBookingRule(reservation.bookingRuleId))) {
            return { deletedReservationIds: [reservationId] };
        }
        return {
            reservations: [{ ...detachBooking(reservation), updatedAt: now }],
        };
    });
}

/**
 * Applies the rules of a content update to stored windows. `updatedAt` stays unchanged, so that a
 * recomputation never wins a merge against the user's edit on another device.
 */
export function refreshComputedBookings(): AppThunk {
    return async (dispatch, getState) => {
        if (selectOutdatedBookings(getState()).length > 0) {
            await dispatch(
                commitChanges((state) => ({ reservations: selectOutdatedBookings(state) })),
            );
        }
    };
}
