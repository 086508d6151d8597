import { randomUUID } from 'node:crypto';
import { importBackup } from '../../src/store/backup.thunks';
import * as bookings from '../../src/store/bookings.thunks';
import * as packing from '../../src/store/packing.thunks';
import { saveParty } from '../../src/store/party.thunks';
import * as planItems from '../../src/store/planItems.thunks';
import * as reservations from '../../src/store/reservations.thunks';
import { updateSettings } from '../../src/store/settings.thunks';
import type { AppThunk } from '../../src/store/store';
import * as trips from '../../src/store/trips.thunks';
import * as visits from '../../src/store/visits.thunks';
import {
    buildComputedBooking,
    buildParty,
    getOpening,
    HALF_DOME,
    UPPER_PINES,
} from '../support/bookings';
import {
    buildPackingItem,
    buildPlanItem,
    buildReservation,
    buildTrip,
    buildVisit,
} from '../support/builders';
import { cabin, tour, trip } from '../support/tripScenario';

const pastTrip = buildTrip({ parkId: 'zion', startDate: '2026-05-01', endDate: '2026-05-03' });
const importedTrip = buildTrip({ parkId: 'acad' });
const outdatedBooking = buildComputedBooking(UPPER_PINES, trip, { opensOn: '2027-03-14' });
const visit = buildVisit({ visitedOn: '1974', returnVisitDates: ['1998'], tripId: trip.id });
const planItem = buildPlanItem(trip);
const packingItem = buildPackingItem(trip);
const removedSuggestion = buildPackingItem(trip, { suggestionId: 'tent', isRemoved: true });

/** The records that are stored before each of `WRITE_ACTIONS`. */
export const INITIAL_RECORDS = {
    trips: [trip, pastTrip],
    reservations: [cabin, tour, outdatedBooking],
    visits: [visit],
    planItems: [planItem],
    packingItems: [packingItem, removedSuggestion],
};

/** One call of every thunk that stores a user's change, by the thunk's name. */
export const WRITE_ACTIONS: Record<string, AppThunk<Promise<unknown>>> = {
    createTrip: trips.createTrip(randomUUID(), trip, { ...planItem, kind: 'hike' }),
    updateTrip: trips.updateTrip(trip.id, {
        ...trip,
        startDate: '2027-09-01',
        endDate: '2027-09-03',
    }),
    deleteTrip: trips.deleteTrip(trip.id),
    dismissVisitPrompt: trips.dismissVisitPrompt(pastTrip.id),
    saveParty: saveParty([trip.id, pastTrip.id], buildParty()),

    saveReservation: reservations.saveReservation({ ...tour, name: 'Edited' }),
    deleteReservation: reservations.deleteReservation(tour.id),
    addBookingReminder: bookings.addBookingReminder(getOpening(HALF_DOME, trip)),
    removeBookingReminder: bookings.removeBookingReminder(outdatedBooking.id),
    refreshComputedBookings: bookings.refreshComputedBookings(),

    savePlanItem: planItems.savePlanItem(buildPlanItem(trip, { name: 'Breakfast' }), 0),
    deletePlanItem: planItems.deletePlanItem(planItem.id),
    restorePlanItem: planItems.restorePlanItem(buildPlanItem(trip)),

    savePackingItem: packing.savePackingItem(trip.id, randomUUID(), {
        name: 'Kite',
        category: 'camp',
    }),
    togglePackingEntry: packing.togglePackingEntry(trip, packingItem.id),
    removePackingEntry: packing.removePackingEntry(trip, packingItem.id),
    restorePackingItem: packing.restorePackingItem(buildPackingItem(trip)),
    restoreSuggestions: packing.restoreSuggestions(trip, ['tent']),

    recordVisitToday: visits.recordVisitToday('dena'),
    recordTripVisit: visits.recordTripVisit(pastTrip),
    recordVisits: visits.recordVisits(['dena', 'acad'].map((parkId) => ({ parkId, date: '2001' }))),
    updateVisitDate: visits.updateVisitDate(visit.parkId, '1974', '1975'),
    deleteVisitDate: visits.deleteVisitDate(visit.parkId, '1998'),
    deleteVisit: visits.deleteVisit(visit.parkId),
    restoreVisit: visits.restoreVisit(buildVisit({ parkId: 'dena' })),

    updateSettings: updateSettings({ language: 'de' }),
    importBackup: importBackup({
        trips: [importedTrip],
        reservations: [buildReservation(importedTrip, { at: tour.at, reminderOffsetsMin: [0] })],
        visits: [buildVisit({ parkId: 'acad' })],
        planItems: [buildPlanItem(importedTrip)],
        packingItems: [buildPackingItem(importedTrip)],
    }),
};
