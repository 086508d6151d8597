import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const COLLAPSE_OFFSET = 24;

export type ScrollProps = Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
>;

/** Spread `scrollProps` onto the scroll view or list below the header. */
export function useHeaderCollapse(): { isCollapsed: boolean; scrollProps: ScrollProps } {
    const [isCollapsed, setIsCollapsed] = useState(false);
    const scrollProps = useMemo<ScrollProps>(
        () => ({
            onScroll: ({ nativeEvent }) =>
                setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
            scrollEventThrottle: 16,
            keyboardDismissMode: 'on-drag',
            keyboardShouldPersistTaps: 'handled',
        }),
        [],
    );
    return { isCollapsed, scrollProps };
}
