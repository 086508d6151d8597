import { groupByKey } from './collections';
import { addDays, compareIsoStrings, type LocalDate } from './dates';
import { planPurchases, sumPurchases, type FeePurchase } from './feePurchases';
import type { NationalFeeRules } from './fees';
import { getTariff, type Tariff, type TariffInput } from './tariff';
import { isTripDate, listTripDates } from './trip';

/** The inputs that determine what one trip costs. */
export interface ParkStay extends TariffInput {
    tripId: string;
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

function listFeeFreeDates(stay: ParkStay, rules: NationalFeeRules): LocalDate[] {
    const isEligible = stay.party.isUsResident && stay.feePolicy.rates.length > 0;
    return isEligible ? rules.feeFreeDates.filter((date) => isTripDate(date, stay)) : [];
}

function listChargeableDates(stay: ParkStay, rules: NationalFeeRules): LocalDate[] {
    const feeFreeDates = listFeeFreeDates(stay, rules);
    return listTripDates(stay).filter((date) => !feeFreeDates.includes(date));
}
