import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { selectPassComparison } from '../../store/entranceCost.selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** Compares the planned trips of 12 months with and without an annual pass. */
export function PassAdvice({ trip }: { trip: Trip }): ReactNode {
    const { t, formatUsd } = useFormatter();
    const styles = useStyles();
    const comparison = useAppSelector((state) => selectPassComparison(state, trip));
    if (!comparison) {
        return null;
    }

    const { tripCount, withoutPassUsd, withPassUsd } = comparison;
    const savingsUsd = withoutPassUsd - withPassUsd;
    const isPassCheaper = savingsUsd > 0;
    const amounts = [
        { label: t('entranceCost.plannedTrips', { count: tripCount }), usd: withoutPassUsd },
        { label: t('entranceCost.withPass'), usd: withPassUsd },
    ];
    return (
        <View accessible style={[styles.panel, isPassCheaper && styles.savingsPanel]}>
            <Text preset="label" color={isPassCheaper ? 'positiveText' : 'textPrimary'}>
                {isPassCheaper
                    ? t('entranceCost.passSaves', { price: formatUsd(savingsUsd) })
                    : t('entranceCost.passSavesNothing')}
            </Text>
            {amounts.map(({ label, usd }) => (
                <View key={label} style={styles.amountRow}>
                    <Text preset="caption" color="textSecondary" style={styles.amountLabel}>
                        {label}
                    </Text>
                    <Text preset="label">{formatUsd(usd)}</Text>
                </View>
            ))}
        </View>
    );
}
