import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { getTripClimate } from '../../domain/tripClimate';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPackingEntries } from '../../store/packing.selectors';
import { Card } from '../Card/Card';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** With more entries than this, the segments join into one bar. */
const MAX_SEPARATE_SEGMENT_COUNT = 30;

export function PackingProgress({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const entries = useAppSelector((state) => selectPackingEntries(state, trip));
    const packedCount = entries.filter(({ isPacked }) => isPacked).length;
    const isComplete = packedCount === entries.length;
    const isSegmented = entries.length <= MAX_SEPARATE_SEGMENT_COUNT;

    return (
        <Card style={styles.progressCard}>
            <View style={styles.wrappingRow}>
                <Text
                    role="heading"
                    preset="heading"
                    color={isComplete ? 'positiveText' : 'textPrimary'}
                    style={styles.shrink}
                >
                    {isComplete
                        ? t('packing.complete')
                        : t('packing.progress', { packed: packedCount, total: entries.length })}
                </Text>
                <ClimatePill trip={trip} />
            </View>
            <View aria-hidden style={[styles.bar, isSegmented && styles.segmentedBar]}>
                {entries.map(({ key }, index) => (
                    <View
                        key={key}
                        style={[
                            styles.segment,
                            isSegmented && styles.roundedSegment,
                            index < packedCount && styles.filledSegment,
                        ]}
                    />
                ))}
            </View>
        </Card>
    );
}

const ClimatePill = memo(function ClimatePill({ trip }: { trip: Trip }): ReactNode {
    const { t, directionMark, formatMonthRanges, formatTemperature, joinFacts } = useFormatter();
    const { months, highF, lowF } = getTripClimate(getPark(trip.parkId), trip);
    const temperatures = t('packing.temperatures', {
        high: formatTemperature(highF),
        low: `${directionMark}${formatTemperature(lowF)}`,
    });
    return (
        <Pill
            tone="warning"
            icon="thermometer"
            label={joinFacts(formatMonthRanges(months), temperatures)}
        />
    );
});
