import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type AnimatedStyle,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../providers/ServicesProvider';
import { clampDragOffset, findDropIndex, getRowOffset, type RowMove } from './dragGeometry';

/** Less than the distance at which an enclosing scroll view starts to scroll. */
const ACTIVATION_DISTANCE = 3;
const DRAGGED_SCALE = 1.02;
const INACTIVE_OPACITY = 0.6;
const TIMING = { duration: 180 };

export interface RowDragOptions {
    index: number;
    rowHeights: number[];
    /** The move that a drop would make; shared by all rows, and `null` between drags. */
    activeMove: SharedValue<RowMove | null>;
    onDrop(toIndex: number): void;
}

interface RowDrag {
    gesture: PanGesture;
    dragStyle: AnimatedStyle<ViewStyle>;
}

export function useRowDrag({ index, rowHeights, activeMove, onDrop }: RowDragOptions): RowDrag {
    const { system } = useServices();
    const dragOffset = useSharedValue(0);
    const playHaptic = (): void => system.playHaptic('selection');

    const gesture = Gesture.Pan()
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationY }) => {
            const move = activeMove.get();
            // Another finger is dragging another row.
            if (move && move.fromIndex !== index) {
                return;
            }
            const toIndex = findDropIndex(rowHeights, index, translationY);
            dragOffset.set(clampDragOffset(rowHeights, index, translationY));
            if (toIndex !== move?.toIndex) {
                activeMove.set({ fromIndex: index, toIndex });
                scheduleOnRN(playHaptic);
            }
        })
        .onEnd((_event, isCompleted) => {
            const move = activeMove.get();
            if (move?.fromIndex !== index) {
                return;
            }
            const isMoved = isCompleted && move.toIndex !== index;
            const finalOffset = isMoved ? getRowOffset(rowHeights, index, move) : 0;
            dragOffset.set(
                withTiming(finalOffset, TIMING, () => {
                    if (isMoved) {
                        scheduleOnRN(onDrop, move.toIndex);
                    } else {
                        activeMove.set(null);
                    }
                }),
            );
        });

    const dragStyle = useAnimatedStyle(() => {
        const move = activeMove.get();
        const isDragged = move?.fromIndex === index;
        const restingOffset = move ? getRowOffset(rowHeights, index, move) : 0;
        return {
            zIndex: isDragged ? 1 : 0,
            opacity: withTiming(move && !isDragged ? INACTIVE_OPACITY : 1, TIMING),
            transform: [
                { translateY: isDragged ? dragOffset.get() : withTiming(restingOffset, TIMING) },
                { scale: withTiming(isDragged ? DRAGGED_SCALE : 1, TIMING) },
            ],
        };
    });

    return { gesture, dragStyle };
}
