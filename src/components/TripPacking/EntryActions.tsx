import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PackingEntry } from '../../domain/packingList';
import type { Trip } from '../../domain/trip';
import { formatEntryName } from '../../i18n/packingText';
import { useAppNavigation } from '../../navigation/routes';
import { useShowToast } from '../../providers/ToastProvider';
import { useSave } from '../../providers/useSave';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPackingItemsByKey } from '../../store/packing.selectors';
import {
    removePackingEntry,
    restorePackingItem,
    restoreSuggestions,
} from '../../store/packing.thunks';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface EntryActionsProps {
    trip: Trip;
    entry: PackingEntry;
}

/** Removes an entry. An item that the user added can also be edited. */
export function EntryActions({ trip, entry }: EntryActionsProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const styles = useStyles();
    const navigation = useAppNavigation();
    const save = useSave();
    const showToast = useShowToast();
    const item = useAppSelector((state) => selectPackingItemsByKey(state, trip).get(entry.key));
    const userItem = item?.suggestionId === null ? item : undefined;
    const name = formatEntryName(entry, formatter);

    async function removeEntry(): Promise<void> {
        const undo = userItem
            ? restorePackingItem(userItem)
            : restoreSuggestions(trip, [entry.key]);
        if (await save(removePackingEntry(trip, entry.key))) {
            showToast({
                kind: 'success',
                title: t('packing.removed'),
                detail: name,
                action: { label: t('common.undo'), onPress: () => void save(undo) },
            });
        }
    }

    return (
        <View style={styles.entryActions}>
            {userItem && (
                <Touchable
                    aria-label={t('packing.editItem', { name })}
                    onPress={() =>
                        navigation.navigate('PackingItemEditor', {
                            tripId: trip.id,
                            category: userItem.category,
                            itemId: userItem.id,
                        })
                    }
                    style={styles.iconButton}
                >
                    <Icon name="pencil-outline" size={22} color="textSecondary" />
                </Touchable>
            )}
            <Touchable
                aria-label={t('packing.removeItem', { name })}
                onPress={() => void removeEntry()}
                style={styles.iconButton}
            >
                <Icon name="trash-can-outline" size={22} color="errorText" />
            </Touchable>
        </View>
    );
}
