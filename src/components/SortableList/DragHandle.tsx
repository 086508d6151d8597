import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon } from '../Icon/Icon';
import { styles } from './style';

interface SortableRowState {
    index: number;
    rowCount: number;
    gesture: PanGesture;
    onMove(toIndex: number): void;
}

export const SortableRowContext = createContext<SortableRowState | null>(null);

/** Drags the enclosing row of a `SortableList`. A screen reader gets Move up and Move down. */
export function DragHandle({ itemName }: { itemName: string }): ReactNode {
    const { t } = useTranslation();
    const row = use(SortableRowContext);
    if (!row) {
        throw new Error('DragHandle was rendered outside SortableList');
    }
    const { index, rowCount, gesture, onMove } = row;
    const moves = [
        { name: 'moveUp', label: t('reorder.moveUp'), toIndex: index - 1 },
        { name: 'moveDown', label: t('reorder.moveDown'), toIndex: index + 1 },
    ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

    function moveRow({ nativeEvent }: AccessibilityActionEvent): void {
        const move = moves.find(({ name }) => name === nativeEvent.actionName);
        if (move) {
            onMove(move.toIndex);
        }
    }

    if (moves.length === 0) {
        return null;
    }
    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="button"
                aria-label={t('reorder.handle', { name: itemName })}
                aria-valuetext={t('reorder.position', { position: index + 1, total: rowCount })}
                accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
                onAccessibilityAction={moveRow}
                style={styles.handle}
            >
                <Icon name="drag-horizontal-variant" color="textSecondary" />
            </View>
        </GestureDetector>
    );
}
