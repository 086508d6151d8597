import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FEE_RULES } from '../../catalog/feeRules';
import type { EntryRate } from '../../domain/fees';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';
import { ENTRY_MODE_ICONS } from './entryModeIcons';
import { PriceColumns } from './PriceColumns';
import { useStyles } from './style';

/** Shows only the entry modes in `rates`. An empty array means that entry is free. */
export function StandardRates({ rates }: { rates: EntryRate[] }): ReactNode {
    const { t, formatUsd } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const [firstRate] = rates;
    const age = FEE_RULES.freeUnderAge;

    if (!firstRate) {
        return (
            <PriceSummary
                icon="currency-usd-off"
                title={t('parkFees.freeTitle')}
                detail={t('parkFees.freeDetail')}
            />
        );
    }
    if (rates.every(({ kind }) => kind === 'person')) {
        return (
            <PriceSummary
                icon={ENTRY_MODE_ICONS.person}
                title={t('parkEntry.pricePer.person', { price: formatUsd(firstRate.usd) })}
                detail={t('parkFees.perPersonDetail', { age })}
            />
        );
    }
    return (
        <>
            <PriceColumns
                prices={rates.map(({ kind, usd }) => ({
                    icon: ENTRY_MODE_ICONS[kind],
                    label: t(`parkFees.modes.${kind}`),
                    usd,
                }))}
            />
            <Text
                preset="caption"
                color="textSecondary"
                align={isLargeText ? undefined : 'center'}
                style={styles.ratesNote}
            >
                {t('parkFees.personRateDetail', { age })}
            </Text>
        </>
    );
}

interface PriceSummaryProps {
    icon: IconName;
    title: string;
    detail: string;
}

/** Replaces the price columns for a park with one price or none. */
function PriceSummary({ icon, title, detail }: PriceSummaryProps): ReactNode {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View accessible style={styles.priceSummary}>
            {!isLargeText && <IconTile icon={icon} size={48} />}
            <View style={styles.fill}>
                <Text preset="heading">{title}</Text>
                <Text preset="caption" color="textSecondary">
                    {detail}
                </Text>
            </View>
        </View>
    );
}
