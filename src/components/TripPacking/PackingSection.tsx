import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { PackingCategory } from '../../domain/packingItem';
import type { Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectPackingKeys } from '../../store/packing.selectors';
import { ListCard } from '../Card/ListCard';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { ChecklistRow } from './ChecklistRow';

interface PackingSectionProps {
    trip: Trip;
    category: PackingCategory;
    isEditing: boolean;
    action: ReactNode;
}

export function PackingSection({
    trip,
    category,
    isEditing,
    action,
}: PackingSectionProps): ReactNode {
    const { t } = useTranslation();
    const entryKeys = useAppSelector(
        (state) => selectPackingKeys(state, trip, category),
        shallowEqual,
    );
    return (
        <>
            <SectionHeader title={t(`packing.categories.${category}`)} action={action} />
            <ListCard>
                {entryKeys.map((key) => (
                    <ChecklistRow key={key} trip={trip} entryKey={key} isEditing={isEditing} />
                ))}
            </ListCard>
        </>
    );
}
