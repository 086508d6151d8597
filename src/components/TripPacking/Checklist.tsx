import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackingCategory } from '../../domain/packingItem';
import type { Trip } from '../../domain/trip';
import { Text } from '../Text/Text';
import { ChecklistActions } from './ChecklistActions';
import { PackingProgress } from './PackingProgress';
import { PackingSection } from './PackingSection';
import { useStyles } from './style';

interface ChecklistProps {
    trip: Trip;
    categories: PackingCategory[];
}

/** The header of the first section has the actions of the whole list. */
export function Checklist({ trip, categories }: ChecklistProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isEditing, setIsEditing] = useState(false);
    return (
        <>
            <PackingProgress trip={trip} />
            {categories.map((category, index) => (
                <PackingSection
                    key={category}
                    trip={trip}
                    category={category}
                    isEditing={isEditing}
                    action={
                        index === 0 && (
                            <ChecklistActions
                                tripId={trip.id}
                                category={category}
                                isEditing={isEditing}
                                onToggleEditing={() => setIsEditing(!isEditing)}
                            />
                        )
                    }
                />
            ))}
            <Text preset="caption" color="textSecondary" align="center" style={styles.footnote}>
                {t('packing.basis')}
            </Text>
        </>
    );
}
