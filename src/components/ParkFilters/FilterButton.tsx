import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../store/hooks';
import { IconButton } from '../Button/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface FilterButtonProps {
    filterCount: number;
    onPress(): void;
}

export function FilterButton({ filterCount, onPress }: FilterButtonProps): ReactNode {
    const { t, formatNumber, joinFacts } = useFormatter();
    const styles = useStyles();
    const hasFilters = filterCount > 0;
    return (
        <View>
            <IconButton
                icon="tune-variant"
                tone="brand"
                label={joinFacts(
                    t('parkFilters.title'),
                    hasFilters && t('parkFilters.activeCount', { count: filterCount }),
                )}
                onPress={onPress}
                style={styles.filterButton}
            />
            {hasFilters && (
                <View aria-hidden style={styles.filterCount}>
                    <Text preset="fixedLabel" color="onBrand" isBold>
                        {formatNumber(filterCount)}
                    </Text>
                </View>
            )}
        </View>
    );
}
