import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Hike } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { DifficultyMeter } from '../DifficultyMeter/DifficultyMeter';
import { PermitPill } from '../PermitPill/PermitPill';
import { Pill } from '../Pill/Pill';
import { Prose } from '../Prose/Prose';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface HikeRowProps {
    hike: Hike;
    onSelect(hike: Hike): void;
}

export const HikeRow = memo(function HikeRow({ hike, onSelect }: HikeRowProps): ReactNode {
    const { t, formatDistance, formatDistanceValue, getDistanceUnit } = useFormatter();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const isOneWay = hike.route === 'one_way';
    return (
        <Touchable onPress={() => onSelect(hike)} style={styles.hikeRow}>
            {!isStacked && (
                <View style={styles.distanceTile}>
                    <Text preset="headline" isBold>
                        {formatDistanceValue(hike.distanceMi)}
                    </Text>
                    <Text preset="fixedLabel" color="textSecondary">
                        {getDistanceUnit()}
                    </Text>
                </View>
            )}
            <View style={styles.hikeText}>
                <View style={!isStacked && styles.titleRow}>
                    <Text preset="headline" style={!isStacked && styles.fill}>
                        {hike.name}
                    </Text>
                    <View style={[styles.wrappingRow, styles.titleValue]}>
                        {isStacked && <Text preset="label">{formatDistance(hike.distanceMi)}</Text>}
                        <DifficultyMeter difficulty={hike.difficulty} />
                    </View>
                </View>
                <Prose preset="caption" color="textSecondary">
                    {hike.summary}
                </Prose>
                {(isOneWay || hike.isPermitRequired) && (
                    <View style={styles.pills}>
                        {isOneWay && (
                            <Pill icon="arrow-right" label={t('parkOutings.routeKinds.one_way')} />
                        )}
                        {hike.isPermitRequired && <PermitPill />}
                    </View>
                )}
            </View>
        </Touchable>
    );
});
