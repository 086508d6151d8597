import { useState, type ReactNode } from 'react';
import {
    Animated,
    Pressable,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import type { HapticKind } from '../../services/system.service';
import { styles } from './style';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
    onPress(): void;
    haptic?: HapticKind;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** The base of every control: a button role, press feedback and the disabled appearance. */
export function Touchable({ onPress, haptic, style, ...props }: TouchableProps): ReactNode {
    const { system } = useServices();
    const [scale] = useState(() => new Animated.Value(1));

    function animateScale(toValue: number): void {
        Animated.timing(scale, { toValue, duration: 100, useNativeDriver: true }).start();
    }

    function handlePress(): void {
        if (haptic) {
            system.playHaptic(haptic);
        }
        onPress();
    }

    return (
        <AnimatedPressable
            role="button"
            // The delay keeps the start of a scroll from showing as a press.
            unstable_pressDelay={50}
            needsOffscreenAlphaCompositing={Boolean(props.disabled)}
            {...props}
            onPress={handlePress}
            onPressIn={() => animateScale(PRESSED_SCALE)}
            onPressOut={() => animateScale(1)}
            style={[style, props.disabled && styles.disabled, { transform: [{ scale }] }]}
        />
    );
}
