import type { PropsWithChildren, ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { SortableRowContext } from './DragHandle';
import { styles } from './style';
import { useRowDrag, type RowDragOptions } from './useRowDrag';

interface SortableRowProps extends RowDragOptions {
    onHeightChange(height: number): void;
    /** Moves the row without a drag. */
    onMove(toIndex: number): void;
}

export function SortableRow({
    onHeightChange,
    onMove,
    children,
    ...dragOptions
}: PropsWithChildren<SortableRowProps>): ReactNode {
    const { index, rowHeights } = dragOptions;
    const { gesture, dragStyle } = useRowDrag(dragOptions);
    return (
        <Animated.View
            onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
            style={[styles.row, dragStyle]}
        >
            <SortableRowContext value={{ index, rowCount: rowHeights.length, gesture, onMove }}>
                {children}
            </SortableRowContext>
        </Animated.View>
    );
}
