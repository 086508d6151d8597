import { groupByKey } from './collections';
import { addDays, compareIsoStrings, type LocalDate } from './dates';
import { planPurchases, sumPurchases, type FeePurchase, type PurchaseRate } from './feePurchases';
import type { EntryMode, EntryRate, FeePolicy, NationalFeeRules } from './fees';
import { isTripDate, listTripDates, type Party, type TripDates } from './trip';

const RIDERS_PER_MOTORCYCLE = 2;
const MOTORCYCLES_PER_FEE = 2;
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
    /** Each `usd` is the price for all paying units. */
    rates: PurchaseRate[];
    /** The adults who pay the nonresident fee. */
    nonresidentCount: number;
}

export interface StayCost {
    stay: ParkStay;
    tariff: Tariff;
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
 * party's later stays in the same fee group. A stay that ended before `today` is priced
 * without regard to later stays. The order of the result is unspecified.
 */
export function getStayCosts(
    stays: ParkStay[],
    rules: NationalFeeRules,
    today?: LocalDate,
): StayCost[] {
    const groups = groupByKey(
        [...stays].sort((first, second) => compareIsoStrings(first.startDate, second.startDate)),
        (stay) => {
            const { unit, payingUnitCount, nonresidentCount } = getTariff(stay, rules);
            return [stay.feePolicy.feeGroupId, unit, payingUnitCount, nonresidentCount].join(':');
        },
    );
    return [...groups.values()].flatMap((group) => getGroupCosts(group, rules, today));
}

export function getTotalCostUsd(stays: ParkStay[], rules: NationalFeeRules): number {
    return getStayCosts(stays, rules).reduce((sumUsd, { totalUsd }) => sumUsd + totalUsd, 0);
}

/** `stays` are ascending and share their purchases. Each purchase counts for one stay. */
function getGroupCosts(stays: ParkStay[], rules: NationalFeeRules, today?: LocalDate): StayCost[] {
    let remainingPurchases = planGroupPurchases(stays, rules, today);

    return stays.map((stay) => {
        const purchases = remainingPurchases.filter(({ date }) => date <= stay.endDate);
        remainingPurchases = remainingPurchases.slice(purchases.length);

        const tariff = getTariff(stay, rules);
        const [firstDate] = listChargeableDates(stay, rules);
        const isPrepaid = tariff.rates.length > 0 && purchases[0]?.date !== firstDate;
        const purchaseUsd = sumPurchases(purchases);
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

/** Plans each ended stay alone and then the others together, skipping dates already paid for. */
function planGroupPurchases(
    stays: ParkStay[],
    rules: NationalFeeRules,
    today?: LocalDate,
): FeePurchase[] {
    const rates = stays[0] ? getTariff(stays[0], rules).rates : [];
    const endedStays = stays.filter(({ endDate }) => today !== undefined && endDate < today);
    const plannedStays = stays.filter((stay) => !endedStays.includes(stay));

    const purchases: FeePurchase[] = [];
    for (const batch of [...endedStays.map((stay) => [stay]), plannedStays]) {
        const dates = new Set(batch.flatMap((stay) => listChargeableDates(stay, rules)));
        const unpaidDates = [...dates].filter(
            (date) => !purchases.some((purchase) => isValidOn(purchase, date)),
        );
        purchases.push(...planPurchases(unpaidDates.sort(), rates));
    }
    return purchases.sort((first, second) => compareIsoStrings(first.date, second.date));
}

function isValidOn(purchase: FeePurchase, date: LocalDate): boolean {
    return date >= purchase.date && date < addDays(purchase.date, purchase.rate.validDays);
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
    const payingUnitCount = Math.max(unitCount - coverage.unitCount, 0);
    const isNonresidentFeeDue =
        feePolicy.hasNonresidentFee &&
        !party.isUsResident &&
        stay.endDate >= rules.nonresidentFeeStartDate;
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
function getFreeEntryTariff({ party, feePolicy: { parkingTag } }: ParkStay): Tariff {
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

function listFeeFreeDates(stay: ParkStay, rules: NationalFeeRules): LocalDate[] {
    const isEligible = stay.party.isUsResident && stay.feePolicy.rates.length > 0;
    return isEligible ? rules.feeFreeDates.filter((date) => isTripDate(date, stay)) : [];
}

function listChargeableDates(stay: ParkStay, rules: NationalFeeRules): LocalDate[] {
    const feeFreeDates = listFeeFreeDates(stay, rules);
    return listTripDates(stay).filter((date) => !feeFreeDates.includes(date));
}
