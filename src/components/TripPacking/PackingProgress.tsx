import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectPackingEntries } from '../../store/packing.selectors';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { ClimatePill } from './ClimatePill';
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
                <View style={styles.progressTitle}>
                    {isComplete && <Icon name="check-decagram" size={24} color="positiveText" />}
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
                </View>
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
