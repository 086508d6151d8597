import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { toggleItem } from '../../domain/collections';
import type { ParkFilters } from '../../domain/parkFilters';
import { useFormatter } from '../../store/hooks';
import { Chip } from '../Chip/Chip';
import { HorizontalList } from '../HorizontalList/HorizontalList';
import type { FilterFieldProps } from './filterFieldProps';
import { formatQuietMonth } from './filterLabels';
import type { FilterSheetScope } from './FilterSheet';
import { useStyles } from './style';

interface QuickFiltersProps extends FilterFieldProps {
    onOpenSheet(scope: FilterSheetScope): void;
}

interface RemovableFilter {
    label: string;
    /** The changes that turn the filter off. */
    changes: Partial<ParkFilters>;
}

export const QuickFilters = memo(function QuickFilters({
    filters,
    onChange,
    onOpenSheet,
}: QuickFiltersProps): ReactNode {
    const { t, formatMonth } = useFormatter();
    const styles = useStyles();
    const { bestMonth, visitStatus, isReservationRequired } = filters;
    const hasVisitFilter = visitStatus !== 'all';
    const removableFilters = listRemovableFilters(filters, t);

    return (
        <HorizontalList contentContainerStyle={styles.quickFilters}>
            {removableFilters.map(({ label, changes }) => (
                <ToggleChip
                    key={label}
                    label={label}
                    isSelected
                    onPress={() => onChange(changes)}
                />
            ))}
            {bestMonth === null ? (
                <MenuChip label={t('parkFilters.month')} onPress={() => onOpenSheet('bestMonth')} />
            ) : (
                <ToggleChip
                    label={formatMonth(bestMonth)}
                    isSelected
                    onPress={() => onChange({ bestMonth: null })}
                />
            )}
            <ToggleChip
                label={t(`parkFilters.visitStatuses.${hasVisitFilter ? visitStatus : 'unvisited'}`)}
                isSelected={hasVisitFilter}
                onPress={() => onChange({ visitStatus: hasVisitFilter ? 'all' : 'unvisited' })}
            />
            <ToggleChip
                label={t('parkFilters.reservation')}
                isSelected={isReservationRequired}
                onPress={() => onChange({ isReservationRequired: !isReservationRequired })}
            />
            <MenuChip label={t('parkFilters.activity')} onPress={() => onOpenSheet('activity')} />
        </HorizontalList>
    );
});

/** Returns the active filters that have no permanent chip. */
function listRemovableFilters(filters: ParkFilters, t: TFunction): RemovableFilter[] {
    const { activities, isFreeToEnter, quietMonth } = filters;
    const removableFilters: RemovableFilter[] = activities.map((activity) => ({
        label: t(`parkFilters.activities.${activity}`),
        changes: { activities: toggleItem(activities, activity) },
    }));
    if (isFreeToEnter) {
        removableFilters.push({ label: t('parkFilters.free'), changes: { isFreeToEnter: false } });
    }
    if (quietMonth !== null) {
        const label = formatQuietMonth(quietMonth, t);
        removableFilters.push({ label, changes: { quietMonth: null } });
    }
    return removableFilters;
}

function ToggleChip(props: { label: string; isSelected: boolean; onPress(): void }): ReactNode {
    return <Chip {...props} trailingIcon={props.isSelected ? 'close' : undefined} />;
}

function MenuChip(props: { label: string; onPress(): void }): ReactNode {
    return <Chip {...props} role="button" isSelected={false} trailingIcon="chevron-down" />;
}
