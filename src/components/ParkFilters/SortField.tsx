import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PARK_SORT_ORDERS, type ParkSortOrder } from '../../domain/parkSort';
import { OptionToggle } from '../OptionToggle/OptionToggle';

interface SortFieldProps {
    value: ParkSortOrder;
    onChange(sortOrder: ParkSortOrder): void;
}

export function SortField(props: SortFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <OptionToggle
            {...props}
            label={t('parkFilters.sortOrder')}
            options={PARK_SORT_ORDERS.map((value) => ({
                value,
                label: t(`parkFilters.sortOrders.${value}`),
            }))}
            isMuted
        />
    );
}
