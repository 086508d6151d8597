import { memo, type ReactNode } from 'react';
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

export const ParkCategories = memo(function ParkCategories({
    onSelect,
}: ParkCategoriesProps): ReactNode {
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
});
