import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector, useFormatter, useIsLargeText } from '../../store/hooks';
import { selectProgress } from '../../store/visits.selectors';
import type { ColorName } from '../../theme/colors';
import { FeatureCard } from '../Card/FeatureCard';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { useStyles } from './style';
import { useProgressMessage } from './useProgressMessage';

const RING_SIZE = 112;
const LARGE_TEXT_RING_SIZE = 156;

export const ProgressCard = memo(function ProgressCard(): ReactNode {
    const { t, formatNumber, formatPercent } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const isStacked = useIsStackedLayout();
    const progress = useAppSelector(selectProgress);
    const message = useProgressMessage(progress);

    return (
        <FeatureCard style={isStacked ? styles.stackedCard : styles.card}>
            <ProgressRing progress={progress} size={isLargeText ? LARGE_TEXT_RING_SIZE : RING_SIZE}>
                <Text preset="titleLarge" color="onBrand">
                    {formatNumber(progress.visitCount)}
                </Text>
                <Text preset="caption" color="onBrandMuted" style={styles.ringCaption}>
                    {t('passport.ofParkCount', { parkCount: progress.parkCount })}
                </Text>
            </ProgressRing>
            <View style={isStacked ? styles.stackedDetails : styles.details}>
                <View style={styles.statistics}>
                    <Statistic
                        value={formatPercent(progress.fraction)}
                        caption={t('passport.visitedCaption')}
                        color="brandHighlight"
                    />
                    <View style={styles.divider} />
                    <Statistic
                        value={formatNumber(progress.remainingCount)}
                        caption={t('passport.remainingCaption')}
                        color="onBrand"
                    />
                </View>
                <Text
                    preset="label"
                    color="onBrand"
                    align={isStacked ? 'center' : undefined}
                    style={styles.message}
                >
                    {message}
                </Text>
            </View>
        </FeatureCard>
    );
});

interface StatisticProps {
    value: string;
    caption: string;
    color: ColorName;
}

function Statistic({ value, caption, color }: StatisticProps): ReactNode {
    const styles = useStyles();
    return (
        <View accessible style={styles.statistic}>
            <Text preset="title" color={color}>
                {value}
            </Text>
            <Text preset="caption" color="onBrandMuted">
                {caption}
            </Text>
        </View>
    );
}
