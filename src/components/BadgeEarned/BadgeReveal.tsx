import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useReveal } from './useReveal';

const START_SCALE = 1.3;

/** Scales `children` down to their size while they replace `placeholder`. */
export function BadgeReveal({
    placeholder,
    children,
}: PropsWithChildren<{ placeholder?: ReactNode }>): ReactNode {
    const progress = useReveal('badge');
    const startScale = useReducedMotion() ? 1 : START_SCALE;
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scale: interpolate(progress.get(), [0, 1], [startScale, 1]) }],
    }));
    const fadeOutStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
    const fadeInStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

    return (
        <Animated.View style={scaleStyle}>
            <Animated.View style={[StyleSheet.absoluteFill, fadeOutStyle]}>
                {placeholder}
            </Animated.View>
            <Animated.View style={fadeInStyle}>{children}</Animated.View>
        </Animated.View>
    );
}
