import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParkCategory, ParkCategoryId } from '../../domain/parkCategories';
import { useFormatter } from '../../store/hooks';
import { formatBestMonth, formatQuietMonth } from '../ParkFilters/filterLabels';
import { ParkImage } from '../ParkImage/ParkImage';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface CategoryCardProps {
    category: ParkCategory;
    month: number;
    onPress(): void;
}

export function CategoryCard({ category, month, onPress }: CategoryCardProps): ReactNode {
    const { t, formatList } = useFormatter();
    const styles = useStyles();
    const title = formatTitle(category.id, month, t);
    const countText = t('parks.count', { count: category.parkCount });
    return (
        <Touchable
            aria-label={formatList([title, countText])}
            haptic="selection"
            onPress={onPress}
            style={styles.card}
        >
            <View style={styles.picture}>
                <ParkImage
                    parkId={category.coverParkId}
                    size="thumbnail"
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <View style={styles.text}>
                <Text preset="label">{title}</Text>
                <Text preset="caption" color="textSecondary">
                    {countText}
                </Text>
            </View>
        </Touchable>
    );
}

function formatTitle(id: ParkCategoryId, month: number, t: TFunction): string {
    switch (id) {
        case 'best':
            return formatBestMonth(month, t);
        case 'quiet':
            return formatQuietMonth(month, t);
        case 'free':
            return t('parkFilters.free');
        default:
            return t(`parkFilters.activities.${id}`);
    }
}
