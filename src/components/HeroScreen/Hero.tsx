import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme/theme';
import { ParkImage } from '../ParkImage/ParkImage';
import { HEADER_HEIGHT } from '../Screen/style';
import { useStyles } from './style';

const CAPTION_FADE_DISTANCE = 80;

export interface HeroProps {
    parkId: string;
    altText?: string;
    /** The minimum height. The hero grows with `caption`. */
    height: number;
    /** Text in the `onBrand` color, drawn over the bottom scrim. */
    caption: ReactNode;
    scrollOffset: Animated.Value;
    /** The scroll offset at which the header replaces `caption`. */
    collapseOffset: number;
}

export function Hero({
    parkId,
    altText,
    height,
    caption,
    scrollOffset,
    collapseOffset,
}: HeroProps): ReactNode {
    const { colors } = useAppTheme();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const parallaxFactor = useReducedMotion() ? 0 : 0.5;
    const translateY = useMemo(
        () =>
            scrollOffset.interpolate({
                inputRange: [0, 1],
                outputRange: [0, parallaxFactor],
                extrapolateLeft: 'clamp',
            }),
        [parallaxFactor, scrollOffset],
    );
    const captionOpacity = useMemo(
        () =>
            scrollOffset.interpolate({
                inputRange: [collapseOffset - CAPTION_FADE_DISTANCE, collapseOffset],
                outputRange: [1, 0],
                extrapolate: 'clamp',
            }),
        [collapseOffset, scrollOffset],
    );

    return (
        <View style={[styles.hero, { minHeight: height }]}>
            <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}>
                <ParkImage
                    parkId={parkId}
                    size="hero"
                    altText={altText}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
            <LinearGradient
                colors={[colors.statusBarScrim, colors.heroScrimClear]}
                style={{ height: insets.top + HEADER_HEIGHT }}
            />
            <View>
                <LinearGradient
                    colors={[colors.heroScrimClear, colors.heroScrimMedium]}
                    style={styles.scrimFade}
                />
                <LinearGradient colors={[colors.heroScrimMedium, colors.heroScrim]}>
                    <Animated.View style={[styles.caption, { opacity: captionOpacity }]}>
                        {caption}
                    </Animated.View>
                </LinearGradient>
            </View>
        </View>
    );
}
