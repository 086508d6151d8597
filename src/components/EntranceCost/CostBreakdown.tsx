import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FEE_RULES } from '../../catalog/feeRules';
import type { StayCost } from '../../domain/entranceCost';
import { formatPurchases } from '../../i18n/costText';
import { useFormatter } from '../../store/hooks';
import { ListRow } from '../ListRow/ListRow';
import { ENTRY_MODE_ICONS } from '../ParkFees/entryModeIcons';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function CostBreakdown({ cost }: { cost: StayCost }): ReactNode {
    const formatter = useFormatter();
    const { t, formatUsd, joinFacts } = formatter;
    const styles = useStyles();
    const { tariff, purchases, purchaseUsd, nonresidentUsd, totalUsd } = cost;
    const hasNonresidentFee = nonresidentUsd > 0;

    return (
        <View style={styles.breakdown}>
            <ListRow
                icon={tariff.kind === 'parking' ? 'parking' : ENTRY_MODE_ICONS[tariff.unit]}
                title={t(`entranceCost.units.${tariff.unit}`, { count: tariff.unitCount })}
                subtitle={formatPurchases(cost, formatter)}
                trailing={
                    <Text preset={hasNonresidentFee ? 'headline' : 'title'}>
                        {formatUsd(purchaseUsd)}
                    </Text>
                }
            />
            {hasNonresidentFee && (
                <>
                    <ListRow
                        icon="earth"
                        title={t('entranceCost.nonresidentFee')}
                        subtitle={joinFacts(
                            t('entranceCost.quantity', {
                                quantity: tariff.nonresidentCount,
                                item: formatUsd(FEE_RULES.nonresidentFeeUsd),
                            }),
                            purchases.length > 1 && t('entranceCost.nonresidentFeeRepeat'),
                        )}
                        trailing={<Text preset="headline">{formatUsd(nonresidentUsd)}</Text>}
                    />
                    <View accessible style={[styles.amountRow, styles.totalRow]}>
                        <Text preset="headline" style={styles.amountLabel}>
                            {t('entranceCost.total')}
                        </Text>
                        <Text preset="title">{formatUsd(totalUsd)}</Text>
                    </View>
                </>
            )}
        </View>
    );
}
