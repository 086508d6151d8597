import { createSelector } from '@reduxjs/toolkit';
import { createParkStay, FEE_RULES } from '../catalog/feeRules';
import { getPark } from '../catalog/parks';
import { getStayCosts, type StayCost } from '../domain/entranceCost';
import { comparePass, listPassPeriodStays, type PassComparison } from '../domain/passComparison';
import type { Trip } from '../domain/trip';
import { selectToday } from './locale.selectors';
import { selectTrips } from './records.selectors';
import type { RootState } from './store';
import { selectPlannedTrips } from './trips.selectors';

const selectTripArgument = (_state: RootState, trip: Trip): Trip => trip;

/** Is `undefined` until the trip has a party. */
export const selectTripCost = createSelector(
    [selectTrips, selectToday, selectTripArgument],
    (trips, today, trip): StayCost | undefined => {
        const { feeGroupId } = getPark(trip.parkId).feePolicy;
        const stays = trips
            .filter(({ parkId }) => getPark(parkId).feePolicy.feeGroupId === feeGroupId)
            .flatMap((other) => (other.party ? createParkStay(other, other.party) : []));
        return getStayCosts(stays, FEE_RULES, today).find(({ stay }) => stay.tripId === trip.id);
    },
);

/**
 * Is `null` when buying a pass cannot lower the cost of `trip`. A planned trip without a party is
 * priced with the party of `trip`.
 */
export const selectPassComparison = createSelector(
    [selectPlannedTrips, selectTripArgument],
    (plannedTrips, trip): PassComparison | null => {
        const { party } = trip;
        const hasEntranceFee = getPark(trip.parkId).feePolicy.rates.length > 0;
        const isPlanned = plannedTrips.some(({ id }) => id === trip.id);
        if (!party || party.hasPass || !hasEntranceFee || !isPlanned) {
            return null;
        }
        const stays = plannedTrips.map((other) => createParkStay(other, other.party ?? party));
        const periodStays = listPassPeriodStays(createParkStay(trip, party), stays, FEE_RULES);
        return comparePass(periodStays, party.isUsResident, FEE_RULES);
    },
);
