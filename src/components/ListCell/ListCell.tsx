import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface ListCellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
    ref?: Ref<View>;
    style: ViewStyle;
}

/**
 * A `CellRendererComponent` that corrects two FlashList defects:
 * - Cells are positioned with `left`, which does not follow the `direction` style.
 * - `onLayout` throws when it is called after `data` has shrunk below the cell's index
 *   (https://github.com/Shopify/flash-list/issues/2291).
 *
 * FlashList discards layouts while it renders, so `data` must not change in a deferred render.
 */
export function ListCell({ ref, style, onLayout, children }: ListCellProps): ReactNode {
    const { left, ...otherStyle } = style;
    const committedHandlerRef = useRef(onLayout);

    useLayoutEffect(() => {
        committedHandlerRef.current = onLayout;
        return () => {
            committedHandlerRef.current = undefined;
        };
    }, [onLayout]);

    return (
        <View
            ref={ref}
            onLayout={(event) => committedHandlerRef.current?.(event)}
            style={[otherStyle, { start: left }]}
        >
            {children}
        </View>
    );
}
