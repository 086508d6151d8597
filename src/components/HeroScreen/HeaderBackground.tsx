import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStyles } from './style';

const FADE_DISTANCE = 64;

interface HeaderBackgroundProps {
    scrollOffset: SharedValue<number>;
    /** The scroll offset at which the fade completes. */
    opaqueOffset: number;
}

export function HeaderBackground({ scrollOffset, opaqueOffset }: HeaderBackgroundProps): ReactNode {
    const styles = useStyles();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(
            scrollOffset.get(),
            [opaqueOffset - FADE_DISTANCE, opaqueOffset],
            [0, 1],
            'clamp',
        ),
    }));
    return <Animated.View style={[styles.headerBackground, fadeStyle]} />;
}
