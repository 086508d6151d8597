import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '../../domain/progress';
import type { Region } from '../../domain/regions';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface RegionBarProps extends Progress {
    region: Region;
    isSelected: boolean;
    onSelect(region: Region): void;
}

export const RegionBar = memo(function RegionBar({
    region,
    visitCount,
    parkCount,
    remainingCount,
    fraction,
    isSelected,
    onSelect,
}: RegionBarProps): ReactNode {
    const { t, joinFacts } = useFormatter();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const name = t(`passport.regions.${region}`);
    const progressText = t('passport.progress', { visitCount, parkCount });
    const isComplete = remainingCount === 0;

    return (
        <Touchable
            aria-label={joinFacts(name, progressText)}
            haptic="selection"
            onPress={() => onSelect(region)}
            style={[
                styles.region,
                isStacked && styles.fullWidthRegion,
                isSelected && styles.selectedRegion,
            ]}
        >
            <View style={styles.labels}>
                <Text preset="label" style={styles.name}>
                    {name}
                </Text>
                <View style={styles.count}>
                    {isComplete && <Icon name="check-decagram" size={14} color="positiveText" />}
                    <Text preset="caption" color={isComplete ? 'positiveText' : 'textSecondary'}>
                        {progressText}
                    </Text>
                </View>
            </View>
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
            </View>
        </Touchable>
    );
});
