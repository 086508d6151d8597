import { memo, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useStyles } from './style';

const FADE_DISTANCE = 32;

interface HeaderBackgroundProps {
    scrollOffset: Animated.Value;
    /** The scroll offset at which the fade completes. */
    opaqueOffset: number;
}

export const HeaderBackground = memo(function HeaderBackground({
    scrollOffset,
    opaqueOffset,
}: HeaderBackgroundProps): ReactNode {
    const styles = useStyles();
    const opacity = scrollOffset.interpolate({
        inputRange: [opaqueOffset - FADE_DISTANCE, opaqueOffset],
        outputRange: [0, 1],
        extrapolate: 'clamp',
    });
    return <Animated.View style={[styles.headerBackground, { opacity }]} />;
});
