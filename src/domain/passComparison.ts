import { addMonths, type LocalDate } from './dates';
import { getStayCosts, getTotalCostUsd, type ParkStay } from './entranceCost';
import type { NationalFeeRules } from './fees';

const PASS_VALID_MONTHS = 12;

export interface PassComparison {
    tripCount: number;
    withoutPassUsd: number;
    /** The price of the pass, plus the fees that it does not cover. */
    withPassUsd: number;
}

/**
 * Of the 12-month periods that start with one of `plannedStays` and cover `stay`, returns the stays
 * of the one in which a pass covers the most fees.
 */
export function listPassPeriodStays(
    stay: ParkStay,
    plannedStays: ParkStay[],
    rules: NationalFeeRules,
): ParkStay[] {
    const periods = plannedStays
        .filter(({ startDate }) => listCoveredStays([stay], startDate).length > 0)
        .map(({ startDate }) => listCoveredStays(plannedStays, startDate));
    const coveredUsdByTripId = getCoveredFees([...new Set(periods.flat())], rules);
    const sumCoveredUsd = (stays: ParkStay[]): number =>
        stays.reduce((sumUsd, { tripId }) => sumUsd + (coveredUsdByTripId.get(tripId) ?? 0), 0);
    const [bestPeriod = [stay]] = periods.sort(
        (first, second) => sumCoveredUsd(second) - sumCoveredUsd(first),
    );
    return bestPeriod;
}

export function comparePass(
    stays: ParkStay[],
    isUsResident: boolean,
    rules: NationalFeeRules,
): PassComparison {
    const passUsd = isUsResident ? rules.residentPassUsd : rules.nonresidentPassUsd;
    return {
        tripCount: stays.length,
        withoutPassUsd: getTotalCostUsd(stays, rules),
        withPassUsd: passUsd + getTotalCostUsd(stays.map(addPass), rules),
    };
}

function listCoveredStays(stays: ParkStay[], purchaseDate: LocalDate): ParkStay[] {
    const expiryDate = addMonths(purchaseDate, PASS_VALID_MONTHS);
    return stays.filter(
        ({ startDate, endDate }) => startDate >= purchaseDate && endDate < expiryDate,
    );
}

/** Returns the fees in USD that a pass would cover, by `tripId`. */
function getCoveredFees(stays: ParkStay[], rules: NationalFeeRules): Map<string, number> {
    const remainingUsdByTripId = new Map(
        getStayCosts(stays.map(addPass), rules).map(({ stay, totalUsd }) => [
            stay.tripId,
            totalUsd,
        ]),
    );
    return new Map(
        getStayCosts(stays, rules).map(({ stay: { tripId }, totalUsd }) => [
            tripId,
            totalUsd - (remainingUsdByTripId.get(tripId) ?? 0),
        ]),
    );
}

function addPass(stay: ParkStay): ParkStay {
    return { ...stay, party: { ...stay.party, hasPass: true } };
}
