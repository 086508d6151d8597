import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VISIT_STATUSES } from '../../domain/parkFilters';
import { OptionToggle } from '../OptionToggle/OptionToggle';
import type { FilterFieldProps } from './filterFieldProps';

export function VisitStatusField({ filters, onChange }: FilterFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <OptionToggle
            label={t('parkFilters.visitStatus')}
            options={VISIT_STATUSES.map((value) => ({
                value,
                label: t(`parkFilters.visitStatuses.${value}`),
            }))}
            value={filters.visitStatus}
            onChange={(visitStatus) => onChange({ visitStatus })}
            isMuted
        />
    );
}
