import type { ReactNode } from 'react';
import { FEE_RULES } from '../../catalog/feeRules';
import type { Park } from '../../domain/park';
import { groupReducedRates, type RateGroup } from '../../domain/rateGroups';
import { useFormatter } from '../../store/hooks';
import { ListCard } from '../Card/ListCard';
import { FeeRow } from './FeeRow';
import { useStyles } from './style';

/** The alternatives to the standard rates: reduced rates and annual passes. */
export function OtherPrices({ park }: { park: Park }): ReactNode {
    const { t, formatUsd } = useFormatter();
    const styles = useStyles();
    const parkPass = park.fees.find(({ kind }) => kind === 'annual');
    return (
        <ListCard isMuted style={styles.panel}>
            {groupReducedRates(park.feePolicy.rates).map((group, index) => (
                <ReducedRateRow key={index} group={group} />
            ))}
            {parkPass && (
                <FeeRow
                    icon="pine-tree-variant-outline"
                    title={t('parkFees.parkPass')}
                    detail={t('parkFees.parkPassDetail')}
                    price={formatUsd(parkPass.usd)}
                />
            )}
            <FeeRow
                icon="card-account-details-star-outline"
                title={t('parkFees.nationalPass')}
                detail={t('parkFees.forResidents')}
                price={formatUsd(FEE_RULES.residentPassUsd)}
            />
            <FeeRow
                icon="earth"
                title={t('parkFees.nationalPass')}
                detail={t('parkFees.forNonresidents')}
                price={formatUsd(FEE_RULES.nonresidentPassUsd)}
            />
        </ListCard>
    );
}

function ReducedRateRow({ group: { season, validDays, rates } }: { group: RateGroup }): ReactNode {
    const { t, formatMonthDayRange, formatUsd, joinFacts } = useFormatter();
    const prices = joinFacts(
        ...rates.map(({ kind, usd }) =>
            t(`parkFees.modePrices.${kind}`, { price: formatUsd(usd) }),
        ),
    );
    if (!season) {
        return (
            <FeeRow
                icon="calendar-today-outline"
                title={t('parkFees.validDays', { count: validDays })}
                detail={prices}
            />
        );
    }
    const dates = formatMonthDayRange(season);
    return (
        <FeeRow
            icon="calendar-range-outline"
            title={t('parkFees.offSeason', { dates })}
            detail={prices}
        />
    );
}
