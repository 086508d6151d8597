import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const COLLAPSE_OFFSET = 24;

interface TabScroll {
    isCollapsed: boolean;
    /** Spread these onto the scroll view or list below `TabHeader`. */
    scrollProps: Pick<
        ScrollViewProps,
        'onScroll' | 'scrollEventThrottle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
    >;
}

export function useTabScroll(): TabScroll {
    const [isCollapsed, setIsCollapsed] = useState(false);
    return {
        isCollapsed,
        scrollProps: {
            onScroll: ({ nativeEvent }) =>
                setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
            scrollEventThrottle: 16,
            keyboardDismissMode: 'on-drag',
            keyboardShouldPersistTaps: 'handled',
        },
    };
}
