import type { PurchaseRate } from './feePurchases';
import type { EntryMode, EntryRate, FeePolicy, NationalFeeRules } from './fees';
import type { Party, TripDates } from './trip';

const RIDERS_PER_MOTORCYCLE = 2;
const MOTORCYCLES_PER_FEE = 2;
const PASS_MOTORCYCLE_COUNT = 2;

export interface TariffInput extends TripDates {
    party: Party;
    feePolicy: FeePolicy;
}

/** What a party is charged for. A park sells either entry or parking tags, never both. */
export interface Tariff {
    kind: 'entrance' | 'parking' | 'free';
    unit: EntryMode;
    unitCount: number;
    /** The units that the party's pass does not cover. */
    payingUnitCount: number;
    /** Each `usd` is the price for all paying units. */
    rates: PurchaseRate[];
    /** The adults who pay the nonresident fee. */
    nonresidentCount: number;
}

export function isFreePark({ rates, parkingTag }: FeePolicy): boolean {
    return rates.length === 0 && !parkingTag;
}

export function getTariff(
    { party, feePolicy, endDate }: TariffInput,
    rules: NationalFeeRules,
): Tariff {
    if (feePolicy.rates.length === 0) {
        return getFreeEntryTariff(party, feePolicy);
    }
    // A park without a rate for the party's entry mode charges per person.
    const hasRate = feePolicy.rates.some(({ kind }) => kind === party.entryMode);
    const unit = hasRate ? party.entryMode : 'person';
    const unitCount = countUnits(party, unit);
    const coverage = getPassCoverage(party, unit, rules);
    const payingUnitCount = Math.max(unitCount - coverage.unitCount, 0);
    const isNonresidentFeeDue =
        feePolicy.hasNonresidentFee &&
        !party.isUsResident &&
        endDate >= rules.nonresidentFeeStartDate;
    return {
        kind: 'entrance',
        unit,
        unitCount,
        payingUnitCount,
        rates: feePolicy.rates
            .filter(({ kind }) => kind === unit)
            .map((rate) => ({ ...rate, usd: rate.usd * countFees(rate, payingUnitCount) })),
        nonresidentCount: isNonresidentFeeDue
            ? Math.max(party.adultCount - coverage.adultCount, 0)
            : 0,
    };
}

/** Neither a pass nor a fee-free day covers a parking tag. */
function getFreeEntryTariff(party: Party, { parkingTag }: FeePolicy): Tariff {
    const unit = party.entryMode;
    const unitCount = countUnits(party, unit);
    const units = { unit, unitCount, payingUnitCount: unitCount, nonresidentCount: 0 };
    if (!parkingTag || unit === 'person') {
        return { kind: 'free', ...units, rates: [] };
    }
    const rates = [
        { usd: parkingTag.dailyUsd * unitCount, validDays: 1 },
        { usd: parkingTag.weeklyUsd * unitCount, validDays: 7 },
        { usd: parkingTag.annualUsd * unitCount, validDays: 365 },
    ];
    return { kind: 'parking', ...units, rates };
}

function countUnits({ adultCount, childCount }: Party, unit: EntryMode): number {
    const motorcycleCount = Math.ceil((adultCount + childCount) / RIDERS_PER_MOTORCYCLE);
    return { vehicle: 1, motorcycle: motorcycleCount, person: adultCount }[unit];
}

function countFees(rate: EntryRate, unitCount: number): number {
    const { kind, motorcycleCount = MOTORCYCLES_PER_FEE } = rate;
    return kind === 'motorcycle' ? Math.ceil(unitCount / motorcycleCount) : unitCount;
}

function getPassCoverage(
    party: Party,
    unit: EntryMode,
    { passAdultCount }: NationalFeeRules,
): { unitCount: number; adultCount: number } {
    if (!party.hasPass) {
        return { unitCount: 0, adultCount: 0 };
    }
    const riderCount = PASS_MOTORCYCLE_COUNT * RIDERS_PER_MOTORCYCLE;
    return {
        vehicle: { unitCount: 1, adultCount: party.adultCount },
        motorcycle: { unitCount: PASS_MOTORCYCLE_COUNT, adultCount: riderCount },
        person: { unitCount: passAdultCount, adultCount: passAdultCount },
    }[unit];
}
