import { addMonths } from './dates';
import { getTotalCostUsd, type ParkStay } from './entranceCost';
import type { NationalFeeRules } from './fees';

const PASS_VALID_MONTHS = 12;

export interface PassComparison {
    tripCount: number;
    withoutPassUsd: number;
    /** The price of the pass, plus the fees that it does not cover. */
    withPassUsd: number;
}

/** Returns the stays of the earliest 12 months that start with a planned stay and cover `stay`. */
export function listPassPeriodStays(stay: ParkStay, plannedStays: ParkStay[]): ParkStay[] {
    const [firstDate = stay.startDate] = plannedStays
        .map(({ startDate }) => startDate)
        .filter((startDate) => stay.endDate < addMonths(startDate, PASS_VALID_MONTHS))
        .sort();
    const expiryDate = addMonths(firstDate, PASS_VALID_MONTHS);
    return plannedStays.filter(
        ({ startDate, endDate }) => startDate >= firstDate && endDate < expiryDate,
    );
}

export function comparePass(
    stays: ParkStay[],
    isUsResident: boolean,
    rules: NationalFeeRules,
): PassComparison {
    const passUsd = isUsResident ? rules.residentPassUsd : rules.nonresidentPassUsd;
    const staysWithPass = stays.map((stay) => ({
        ...stay,
        party: { ...stay.party, hasPass: true },
    }));
    return {
        tripCount: stays.length,
        withoutPassUsd: getTotalCostUsd(stays, rules),
        withPassUsd: passUsd + getTotalCostUsd(staysWithPass, rules),
    };
}
