import { Children, isValidElement, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import {
    ScrollView,
    useWindowDimensions,
    type LayoutRectangle,
    type ScrollViewProps,
} from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectDirection } from '../../store/locale.selectors';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { styles } from './style';

interface HorizontalListProps extends ScrollViewProps {
    /** The index of the child to keep in view. */
    visibleIndex?: number;
    /** Distributes unused width among the children. */
    shouldFillWidth?: boolean;
}

/**
 * A row that scrolls. In a right-to-left scroll view, offsets differ between the platforms and iOS
 * cancels presses, so the scroll view is always left-to-right and its content is reversed.
 */
export function HorizontalList({
    visibleIndex = 0,
    shouldFillWidth,
    style,
    contentContainerStyle,
    children,
    ...props
}: HorizontalListProps): ReactNode {
    const { DirectionView } = useServices();
    const direction = useAppSelector(selectDirection);
    const viewportWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
    const scrollRef = useRef<ScrollView>(null);
    const cellLayouts = useRef<LayoutRectangle[]>([]);

    function centerVisibleCell(animated: boolean): void {
        const layout = cellLayouts.current[visibleIndex];
        if (layout) {
            const x = Math.max(0, layout.x + (layout.width - viewportWidth) / 2);
            scrollRef.current?.scrollTo({ x, animated });
        }
    }

    function storeCellLayout(index: number, layout: LayoutRectangle): void {
        cellLayouts.current[index] = layout;
        if (index === visibleIndex) {
            centerVisibleCell(false);
        }
    }

    const scrollToVisibleIndex = useEffectEvent(() => centerVisibleCell(true));
    useEffect(() => scrollToVisibleIndex(), [visibleIndex]);

    return (
        <DirectionView direction="ltr" style={style}>
            <ScrollView
                {...props}
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles[direction], contentContainerStyle]}
            >
                {Children.toArray(children)
                    .filter(isValidElement)
                    .map((child, index) => (
                        <DirectionView
                            key={child.key}
                            direction={direction}
                            onLayout={({ nativeEvent }) =>
                                storeCellLayout(index, nativeEvent.layout)
                            }
                            style={shouldFillWidth && styles.growingCell}
                        >
                            {child}
                        </DirectionView>
                    ))}
            </ScrollView>
        </DirectionView>
    );
}
