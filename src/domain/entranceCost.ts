import { groupByKey } from './collections';
import { compareIsoStrings, type LocalDate } from './dates';
import { planPurchases, sumPurchases, type FeePurchase, type PurchaseRate } from './feePurchases';
import type { EntryMode, FeePolicy, NationalFeeRules } from './fees';
import { listTripDates, type Party, type TripDates } from './trip';

const RIDERS_PER_MOTORCYCLE = 2;
const PASS_MOTORCYCLE_COUNT = 2;

/** The inputs that determine what one trip costs. */
export interface ParkStay extends TripDates {
    tripId: string;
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
    rates: PurchaseRate[];
    /** The adults who pay the nonresident fee. */
    nonresidentCount: number;
}

export interface StayCost {
    stay: ParkStay;
    tariff: Tariff;
    /** The purchases of one paying unit. */
    purchases: FeePurchase[];
    /** The first chargeable date is covered by a purchase of an earlier stay. */
    isPrepaid: boolean;
    feeFreeDates: LocalDate[];
    purchaseUsd: number;
    nonresidentUsd: number;
    totalUsd: number;
}

export function isFreePark({ rates, parkingTag }: FeePolicy): boolean {
    return rates.length === 0 && !parkingTag;
}

/**
 * Assumes that the party enters on every date of a stay. A purchase remains valid for the same
 * party's later stays in the same fee group. The order of the result is unspecified.
 */
export function getStayCosts(stays: ParkStay[], rules: NationalFeeRules): StayCost[] {
    const groups = groupByKey(
        [...stays].sort((first, second) => compareIsoStrings(first.startDate, second.startDate)),
        (stay) => {
            const { unit, payingUnitCount, nonresidentCount } = getTariff(stay, rules);
            return [stay.feePolicy.feeGroupId, unit, payingUnitCount, nonresidentCount].join(':');
        },
    );
    return [...groups.values()].flatMap((group) => getGroupCosts(group, rules));
}

export function getTotalCostUsd(stays: ParkStay[], rules: NationalFeeRules): number {
    return getStayCosts(stays, rules).reduce((sumUsd, { totalUsd }) => sumUsd + totalUsd, 0);
}

/** `stays` are ascending and share their purchases. Each purchase counts for one stay. */
function getGroupCosts(stays: ParkStay[], rules: NationalFeeRules): StayCost[] {
    const groupDates = new Set(stays.flatMap((stay) => listChargeableDates(stay, rules)));
    const rates = stays[0] ? getTariff(stays[0], rules).rates : [];
    let remainingPurchases = planPurchases([...groupDates].sort(), rates);

    return stays.map((stay) => {
        const purchases = remainingPurchases.filter(({ date }) => date <= stay.endDate);
        remainingPurchases = remainingPurchases.slice(purchases.length);

        const tariff = getTariff(stay, rules);
        const [firstDate] = listChargeableDates(stay, rules);
        const isPrepaid = rates.length > 0 && purchases[0]?.date !== firstDate;
        const purchaseUsd = sumPurchases(purchases) * tariff.payingUnitCount;
        const nonresidentUsd = isPrepaid ? 0 : tariff.nonresidentCount * rules.nonresidentFeeUsd;
        return {
            stay,
            tariff,
            purchases,
            isPrepaid,
            feeFreeDates: listFeeFreeDates(stay, rules),
            purchaseUsd,
            nonresidentUsd,
            totalUsd: purchaseUsd + nonresidentUsd,
        };
    });
}

function getTariff(stay: ParkStay, rules: NationalFeeRules): Tariff {
    const { party, feePolicy } = stay;
    if (feePolicy.rates.length === 0) {
        return getFreeEntryTariff(stay);
    }
    // A park without a rate for the party's entry mode charges per person.
    const hasRate = feePolicy.rates.some(({ kind }) => kind === party.entryMode);
    const unit = hasRate ? party.entryMode : 'person';
    const unitCount = countUnits(party, unit);
    const coverage = getPassCoverage(party, unit, rules);
    const paysNonresidentFee =
        feePolicy.hasNonresidentFee &&
        !party.isUsResident &&
        stay.endDate >= rules.nonresidentFeeStartDate;
    return {
        kind: 'entrance',
        unit,
        unitCount,
        payingUnitCount: Math.max(unitCount - coverage.unitCount, 0),
        rates: feePolicy.rates.filter(({ kind }) => kind === unit),
        nonresidentCount: paysNonresidentFee
            ? Math.max(party.adultCount - coverage.adultCount, 0)
            : 0,
    };
}

/** Neither a pass nor a fee-free day covers a parking tag. */
function getFreeEntryTariff({ party, feePolicy: { parkingTag } }: ParkStay): Tariff {
    const unit = party.entryMode;
    const unitCount = countUnits(party, unit);
    const units = { unit, unitCount, payingUnitCount: unitCount, nonresidentCount: 0 };
    if (!parkingTag || unit === 'person') {
        return { kind: 'free', ...units, rates: [] };
    }
    const rates = [
        { usd: parkingTag.dailyUsd, validDays: 1 },
        { usd: parkingTag.weeklyUsd, validDays: 7 },
        { usd: parkingTag.annualUsd, validDays: 365 },
    ];
    return { kind: 'parking', ...units, rates };
}

function countUnits({ adultCount, childCount }: Party, unit: EntryMode): number {
    const motorcycleCount = Math.ceil((adultCount + childCount) / RIDERS_PER_MOTORCYCLE);
    return { vehicle: 1, motorcycle: motorcycleCount, person: adultCount }[unit];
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

function listFeeFreeDates(stay: ParkStay, rules: NationalFeeRules): LocalDate[] {
    const isEligible = stay.party.isUsResident && stay.feePolicy.rates.length > 0;
    return isEligible
        ? rules.feeFreeDates.filter((date) => date >= stay.startDate && date <= stay.endDate)
        : [];
}

function listChargeableDates(stay: ParkStay, rules: NationalFeeRules): LocalDate[] {
    const feeFreeDates = listFeeFreeDates(stay, rules);
    return listTripDates(stay).filter((date) => !feeFreeDates.includes(date));
}
