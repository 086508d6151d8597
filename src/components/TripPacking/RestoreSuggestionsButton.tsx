import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Trip } from '../../domain/trip';
import { useSave } from '../../providers/useSave';
import { useAppSelector } from '../../store/hooks';
import { selectRemovedSuggestions } from '../../store/packing.selectors';
import { restoreSuggestions } from '../../store/packing.thunks';
import { Button } from '../Button/Button';
import { useStyles } from './style';

export function RestoreSuggestionsButton({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const save = useSave();
    const removedIds = useAppSelector(
        (state) => selectRemovedSuggestions(state, trip),
        shallowEqual,
    );
    if (removedIds.length === 0) {
        return null;
    }
    return (
        <Button
            variant="text"
            isSmall
            icon="restore"
            label={t('packing.restore', { count: removedIds.length })}
            onPress={() => void save(restoreSuggestions(trip, removedIds))}
            style={styles.restoreButton}
        />
    );
}
