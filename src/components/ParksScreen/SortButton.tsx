import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParkSortOrder } from '../../domain/parkSort';
import { Button } from '../Button/Button';
import { useStyles } from './style';

interface SortButtonProps {
    sortOrder: ParkSortOrder;
    onPress(): void;
}

export function SortButton({ sortOrder, onPress }: SortButtonProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const order = t(`parkFilters.sortOrders.${sortOrder}`);
    return (
        <Button
            variant="text"
            isSmall
            icon="swap-vertical"
            label={order}
            aria-label={t('parks.sortedBy', { order })}
            onPress={onPress}
            style={styles.sortButton}
        />
    );
}
