import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Trip } from '../../domain/trip';
import { formatEntryName, formatReason } from '../../i18n/packingText';
import { useSave } from '../../providers/useSave';
import { useAppSelector, useFormatter, useIsLargeText } from '../../store/hooks';
import { selectPackingEntry } from '../../store/packing.selectors';
import { togglePackingEntry } from '../../store/packing.thunks';
import { Checkbox } from '../Checkbox/Checkbox';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { EntryActions } from './EntryActions';
import { useStyles } from './style';

interface ChecklistRowProps {
    trip: Trip;
    entryKey: string;
    /** Replaces the reason with the edit and remove buttons. */
    isEditing: boolean;
}

export const ChecklistRow = memo(function ChecklistRow({
    trip,
    entryKey,
    isEditing,
}: ChecklistRowProps): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const save = useSave();
    const entry = useAppSelector(
        (state) => selectPackingEntry(state, trip, entryKey),
        shallowEqual,
    );
    if (!entry) {
        return null;
    }

    const { isPacked, reason } = entry;
    const reasonText = reason && !isEditing ? formatReason(reason, formatter) : null;
    return (
        <View style={styles.row}>
            <Touchable
                role="checkbox"
                aria-checked={isPacked}
                haptic="selection"
                onPress={() => void save(togglePackingEntry(trip, entryKey))}
                style={styles.toggle}
            >
                <Checkbox isChecked={isPacked} />
                <View
                    style={[isLargeText ? styles.stackedLabels : styles.wrappingRow, styles.fill]}
                >
                    <Text
                        preset="input"
                        color={isPacked ? 'textSecondary' : 'textPrimary'}
                        style={[styles.name, !isPacked && styles.unpackedName]}
                    >
                        {formatEntryName(entry, formatter)}
                    </Text>
                    {reasonText ? <Pill label={reasonText} /> : null}
                </View>
            </Touchable>
            {isEditing && <EntryActions trip={trip} entry={entry} />}
        </View>
    );
});
