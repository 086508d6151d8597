import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { styles } from './style';

const FADE_OUT = { toValue: 0, duration: 180, easing: Easing.out(Easing.cubic) };

/** After each change of `color`, covers the chip with its previous color and fades that out. */
export function ColorTransition({ color }: { color: ColorName }): ReactNode {
    const [currentColor, setCurrentColor] = useState(color);
    const [previousColor, setPreviousColor] = useState<ColorName | null>(null);
    if (color !== currentColor) {
        setPreviousColor(currentColor);
        setCurrentColor(color);
    }
    return previousColor && <FadingOverlay key={previousColor} color={previousColor} />;
}

function FadingOverlay({ color }: { color: ColorName }): ReactNode {
    const { colors } = useAppTheme();
    const [opacity] = useState(() => new Animated.Value(1));

    useEffect(() => {
        Animated.timing(opacity, { ...FADE_OUT, useNativeDriver: true }).start();
    }, [opacity]);

    return <Animated.View style={[styles.overlay, { backgroundColor: colors[color], opacity }]} />;
}
