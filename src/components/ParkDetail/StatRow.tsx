import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import { listStandardRates } from '../../domain/rateGroups';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const MILLION = 1_000_000;
const TEN_THOUSAND = 10_000;

export function StatRow({ park }: { park: Park }): ReactNode {
    const formatter = useFormatter();
    const { t, formatUsd } = formatter;
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const align = isLargeText ? undefined : 'center';
    const [mainRate] = listStandardRates(park.feePolicy.rates);
    const stats = [
        { value: String(park.established), label: t('parkDetail.established') },
        {
            value: formatVisitorCount(park.annualVisitors, formatter),
            label: t('parkDetail.visitors', { year: park.visitorYear }),
        },
        mainRate
            ? { value: formatUsd(mainRate.usd), label: t(`parkFees.perMode.${mainRate.kind}`) }
            : { value: t('parkFees.free'), label: t('parkFees.entrance') },
    ];

    return (
        <Card style={isLargeText ? styles.stackedStats : styles.stats}>
            {stats.map(({ value, label }, index) => (
                <View
                    key={label}
                    accessible
                    style={!isLargeText && [styles.stat, index > 0 && styles.dividedStat]}
                >
                    <Text preset="heading" align={align}>
                        {value}
                    </Text>
                    <Text preset="caption" color="textSecondary" align={align}>
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

// Hermes has no compact notation on iOS, so the abbreviation is a translation. Chinese, Japanese
// and Korean use `tenThousands`.
function formatVisitorCount(count: number, { t, formatNumber }: Formatter): string {
    if (count < MILLION) {
        return formatNumber(count);
    }
    return t('parkDetail.millions', {
        millions: formatNumber(count / MILLION, 1),
        tenThousands: formatNumber(count / TEN_THOUSAND),
    });
}
