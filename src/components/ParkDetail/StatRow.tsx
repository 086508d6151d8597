import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Language } from '../../domain/language';
import type { Park } from '../../domain/park';
import { listStandardRates } from '../../domain/rateGroups';
import type { Formatter } from '../../i18n/formatter';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const MILLION = 1_000_000;
/** These languages count in ten thousands or in lakhs, so they show the whole number. */
const LANGUAGES_WITHOUT_MILLIONS: Language[] = ['hi', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];

export function StatRow({ park }: { park: Park }): ReactNode {
    const formatter = useFormatter();
    const { t, formatUsd } = formatter;
    const { language } = useTextEnvironment();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const align = isLargeText ? undefined : 'center';
    const [mainRate] = listStandardRates(park.feePolicy.rates);
    const stats = [
        { value: String(park.established), label: t('parkDetail.established') },
        {
            value: formatVisitorCount(park.annualVisitors, language, formatter),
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

// Hermes has no compact notation on iOS, so the abbreviation is a translation.
function formatVisitorCount(
    count: number,
    language: Language,
    { t, formatNumber }: Formatter,
): string {
    return count < MILLION || LANGUAGES_WITHOUT_MILLIONS.includes(language)
        ? formatNumber(count)
        : t('parkDetail.millions', { value: formatNumber(count / MILLION, 1) });
}
