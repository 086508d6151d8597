import type { ParkStay } from '../domain/entranceCost';
import type { NationalFeeRules } from '../domain/fees';
import type { Party, Trip } from '../domain/trip';
import feeRulesJson from './data/feeRules.json';
import { getPark } from './parks';

export const FEE_RULES: NationalFeeRules = feeRulesJson;

/** Joins `trip` with the fee policy of its park. */
export function createParkStay({ id, parkId, startDate, endDate }: Trip, party: Party): ParkStay {
    return { tripId: id, startDate, endDate, party, feePolicy: getPark(parkId).feePolicy };
}
