import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Trip } from '../../domain/trip';
import { useSave } from '../../providers/useSave';
import { useAppSelector } from '../../store/hooks';
import { selectRemovedSuggestions } from '../../store/packing.selectors';
import { restoreSuggestions } from '../../store/packing.thunks';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function PackingFooter({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const save = useSave();
    const removedIds = useAppSelector(
        (state) => selectRemovedSuggestions(state, trip),
        shallowEqual,
    );
    return (
        <View style={styles.footer}>
            <Text preset="caption" color="textSecondary" align="center">
                {t('packing.basis')}
            </Text>
            {removedIds.length > 0 && (
                <Button
                    variant="text"
                    isSmall
                    icon="restore"
                    label={t('packing.restore', { count: removedIds.length })}
                    onPress={() => void save(restoreSuggestions(trip, removedIds))}
                />
            )}
        </View>
    );
}
