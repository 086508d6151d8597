import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { listBookableRules } from '../catalog/bookingRules';
import { listApplicableReservations, recomputeReservation } from '../catalog/reservationRules';
import { findOpeningReservation, type BookingOpening } from '../domain/bookingOpenings';
import { groupByKey } from '../domain/collections';
import { realignBooking } from '../domain/computedBookings';
import type { LocalDate } from '../domain/dates';
import { findNextBooking, listBookingCandidates } from '../domain/nextBooking';
import type { Reservation } from '../domain/reservation';
import type { Trip } from '../domain/trip';
import { selectNowMs, selectToday } from './locale.selectors';
import { requireTrip, selectTripReservations } from './records.selectors';
import type { RootState } from './store';
import { selectPlannedTrips } from './trips.selectors';

/** Returns the computed reservations that change when `editedTrip` replaces the stored trip. */
export function selectMovedBookings(state: RootState, editedTrip: Trip): Reservation[] {
    const storedTrip = requireTrip(state, editedTrip.id);
    return selectTripReservations(state, editedTrip.id).flatMap((reservation) => {
        const realignedBooking = realignBooking(reservation, storedTrip, editedTrip);
        const movedBooking = recomputeReservation(realignedBooking, editedTrip);
        return JSON.stringify(movedBooking) === JSON.stringify(reservation) ? [] : [movedBooking];
    });
}

/** Returns the recomputed reservations of planned trips whose stored window is outdated. */
export function selectOutdatedBookings(state: RootState): Reservation[] {
    return selectPlannedTrips(state).flatMap((trip) => selectMovedBookings(state, trip));
}

export function selectApplicableReservations(state: RootState, trip: Trip): Reservation[] {
    return listApplicableReservations(selectTripReservations(state, trip.id), trip);
}

export function selectOpeningReservation(
    state: RootState,
    opening: BookingOpening,
): Reservation | undefined {
    return findOpeningReservation(opening, selectApplicableReservations(state, opening.trip));
}

// One cache for each trip, so that saving a record recomputes only the windows of its own trip.
const getCandidateSelector = weakMapMemoize((trip: Trip) =>
    lruMemoize(
        (reservations: Reservation[], today: LocalDate) =>
            listBookingCandidates(
                trip,
                listBookableRules(trip.parkId),
                listApplicableReservations(reservations, trip),
                today,
            ),
        shallowEqual,
    ),
);

const selectBookingCandidates = createSelector(
    [selectPlannedTrips, (state: RootState) => state.reservations, selectToday],
    (trips, reservations, today) => {
        const reservationsByTripId = groupByKey(
            Object.values(reservations),
            ({ tripId }) => tripId,
        );
        return trips.flatMap((trip) =>
            getCandidateSelector(trip)(reservationsByTripId.get(trip.id) ?? [], today),
        );
    },
);

/** The next opening across all trips. */
export const selectNextBooking = createSelector(
    [selectBookingCandidates, selectNowMs],
    findNextBooking,
    // The default memoizer would retain one result for every value of `nowMs`.
    { memoize: lruMemoize },
);
