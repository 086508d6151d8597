import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { PARKS } from '../../catalog/parks';
import { getMonth } from '../../domain/dates';
import { buildParkCategories } from '../../domain/parkCategories';
import type { ParkFilters } from '../../domain/parkFilters';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { HorizontalList } from '../HorizontalList/HorizontalList';
import { CategoryCard } from './CategoryCard';
import { useStyles } from './style';

interface ParkCategoriesProps {
    onSelect(filters: ParkFilters): void;
}

/** Reserves the height of the row in the first frame, and mounts the cards after it. */
export const ParkCategories = memo(function ParkCategories(props: ParkCategoriesProps): ReactNode {
    const styles = useStyles();
    const isAfterFirstFrame = useDeferredValue(true, false);
    return isAfterFirstFrame ? <CategoryRow {...props} /> : <View style={styles.placeholder} />;
});

function CategoryRow({ onSelect }: ParkCategoriesProps): ReactNode {
    const styles = useStyles();
    const month = useAppSelector((state) => getMonth(selectToday(state)));
    return (
        <HorizontalList contentContainerStyle={styles.row}>
            {buildParkCategories(PARKS, month).map((category) => (
                <CategoryCard
                    key={category.id}
                    category={category}
                    month={month}
                    onPress={() => onSelect(category.filters)}
                />
            ))}
        </HorizontalList>
    );
}
