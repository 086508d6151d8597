import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface GridCellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
    ref: Ref<View>;
    style: ViewStyle;
}

/**
 * The `CellRendererComponent` of a FlashList with columns. FlashList positions cells with `left`,
 * which does not follow the `direction` style.
 */
export function GridCell({ ref, style, onLayout, children }: GridCellProps): ReactNode {
    const { left, ...otherStyle } = style;
    return (
        <View ref={ref} onLayout={onLayout} style={[otherStyle, { start: left }]}>
            {children}
        </View>
    );
}
