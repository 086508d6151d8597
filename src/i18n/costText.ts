import { groupByKey } from '../domain/collections';
import type { StayCost } from '../domain/entranceCost';
import type { Party } from '../domain/trip';
import type { Formatter } from './formatter';

/** "2 adults · 1 child · US residents". */
export function formatParty(party: Party, { t, joinFacts }: Formatter): string {
    return joinFacts(
        t('entranceCost.units.person', { count: party.adultCount }),
        party.childCount > 0 && t('entranceCost.children', { count: party.childCount }),
        t(party.isUsResident ? 'party.resident' : 'party.nonresident'),
    );
}

/** Explains `cost.purchaseUsd`: "2 × 7-day entry · Fee-free: Aug 25". */
export function formatPurchases(cost: StayCost, formatter: Formatter): string {
    const { t, formatDate, formatList, joinFacts } = formatter;
    const { tariff, purchases, isPrepaid, feeFreeDates } = cost;
    if (tariff.payingUnitCount === 0) {
        return t('entranceCost.coveredByPass');
    }

    const itemKey = tariff.kind === 'parking' ? 'entranceCost.parking' : 'entranceCost.entrance';
    const items = [...groupByKey(purchases, ({ rate }) => rate.validDays)].map(
        ([validDays, { length: quantity }]) => {
            const item = t(itemKey, { count: validDays });
            return quantity === 1 ? item : t('entranceCost.quantity', { quantity, item });
        },
    );
    const dates = formatList(feeFreeDates.map((date) => formatDate(date, 'dayMonth')));
    return joinFacts(
        isPrepaid && t('entranceCost.prepaid'),
        ...items,
        tariff.payingUnitCount < tariff.unitCount && t('entranceCost.partlyCoveredByPass'),
        dates && t('entranceCost.feeFreeDay', { dates }),
    );
}
