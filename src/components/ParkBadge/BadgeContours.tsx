import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { useStyles } from './style';

/** An irregular ring around the origin. The badge has a radius of 100 in the same units. */
const RING_PATH =
    'M112 0C112 34 84 46 68 68S30 100-4 98S-58 92-76 68S-114 32-112-2S-90-50-72-70S-34-102 2-98S52-88 72-68S112-34 112 0Z';
const RING_COUNT = 10;
const RING_SCALE_STEP = 0.13;
const RING_ROTATION_STEP_DEG = 2.5;
const MAX_RING_OPACITY = 0.24;
/** The side of the drawing, in badge diameters. */
const SIZE_RATIO = 2.6;

interface BadgeContoursProps {
    badgeSize: number;
    color: ColorName;
}

/** Decorative rings that fade with their distance from the center of the parent. */
export const BadgeContours = memo(function BadgeContours({
    badgeSize,
    color,
}: BadgeContoursProps): ReactNode {
    const { colors } = useAppTheme();
    const styles = useStyles();
    const size = badgeSize * SIZE_RATIO;
    return (
        <View aria-hidden pointerEvents="none" style={styles.contours}>
            <View style={{ width: size, height: size }}>
                <Svg width="100%" height="100%" viewBox="-260 -260 520 520">
                    {Array.from({ length: RING_COUNT }, (_, index) => {
                        const scale = 1 + (index + 1) * RING_SCALE_STEP;
                        return (
                            <Path
                                key={index}
                                d={RING_PATH}
                                transform={`rotate(${index * RING_ROTATION_STEP_DEG}) scale(${scale})`}
                                fill="none"
                                stroke={colors[color]}
                                strokeWidth={1 / scale}
                                strokeOpacity={MAX_RING_OPACITY * (1 - index / RING_COUNT) ** 1.5}
                            />
                        );
                    })}
                </Svg>
            </View>
        </View>
    );
});
