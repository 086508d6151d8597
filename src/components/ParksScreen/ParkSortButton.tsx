import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParkSortOrder } from '../../domain/parkSort';
import { SortButton } from '../Button/SortButton';

interface ParkSortButtonProps {
    sortOrder: ParkSortOrder;
    onPress(): void;
}

export function ParkSortButton({ sortOrder, onPress }: ParkSortButtonProps): ReactNode {
    const { t } = useTranslation();
    const order = t(`parkFilters.sortOrders.${sortOrder}`);
    return (
        <SortButton label={order} aria-label={t('parks.sortedBy', { order })} onPress={onPress} />
    );
}
