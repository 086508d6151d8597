import { useMemo } from 'react';
import { createParkStay, FEE_RULES } from '../../catalog/feeRules';
import { getPark } from '../../catalog/parks';
import { comparePass } from '../../domain/passComparison';
import { isFreePark } from '../../domain/tariff';
import type { Trip } from '../../domain/trip';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../store/hooks';

/** Returns the total entrance cost of `trips` as a short text, or `null` when it is unknown. */
export function useRouteCostText(trips: Trip[]): string | null {
    const formatter = useFormatter();
    return useMemo(() => formatRouteCost(trips, formatter), [formatter, trips]);
}

function formatRouteCost(trips: Trip[], { t, formatUsd }: Formatter): string | null {
    const chargedTrips = trips.filter(({ parkId }) => !isFreePark(getPark(parkId).feePolicy));
    const stays = chargedTrips.flatMap((trip) =>
        trip.party ? createParkStay(trip, trip.party) : [],
    );
    if (chargedTrips.length === 0) {
        return t('entranceCost.free');
    }
    if (stays.length < chargedTrips.length) {
        return null;
    }

    const isUsResident = stays.every(({ party }) => party.isUsResident);
    const { withoutPassUsd, withPassUsd } = comparePass(stays, isUsResident, FEE_RULES);
    const price = formatUsd(withoutPassUsd);
    return withPassUsd < withoutPassUsd
        ? t('entranceCost.routeWithPass', { price, passPrice: formatUsd(withPassUsd) })
        : t('entranceCost.route', { price });
}
