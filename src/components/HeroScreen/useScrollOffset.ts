import { useState } from 'react';
import { Animated, type NativeScrollEvent, type ScrollViewProps } from 'react-native';

interface ScrollOffset {
    scrollOffset: Animated.Value;
    /** For an `Animated.ScrollView`. It updates `scrollOffset` on the UI thread. */
    onScroll: ScrollViewProps['onScroll'];
}

export function useScrollOffset(onChange: (offset: number) => void): ScrollOffset {
    const [scrollOffset] = useState(() => new Animated.Value(0));
    const onScroll = Animated.event<NativeScrollEvent>(
        [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
        {
            useNativeDriver: true,
            listener: ({ nativeEvent }) => onChange(nativeEvent.contentOffset.y),
        },
    );
    return { scrollOffset, onScroll };
}
