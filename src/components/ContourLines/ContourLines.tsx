import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';

const RING_COUNT = 16;
const RING_SPACING = 140;
const POINTS_PER_RING = 72;

const CONTOUR_PATH = Array.from({ length: RING_COUNT }, (_, index) => buildRing(index)).join('');

/** A decorative topographic pattern that fills its parent. */
export const ContourLines = memo(function ContourLines({
    color = 'brandHighlight',
}: {
    color?: ColorName;
}): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 3600 3600"
                preserveAspectRatio="xMaxYMid slice"
            >
                <Path
                    d={CONTOUR_PATH}
                    fill="none"
                    stroke={colors[color]}
                    strokeOpacity={0.11}
                    vectorEffect="non-scaling-stroke"
                />
            </Svg>
        </View>
    );
});

function buildRing(ringIndex: number): string {
    const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
        const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
        const distortion = 0.12 * Math.sin(3 * angle + ringIndex / 5) + 0.05 * Math.sin(5 * angle);
        const radius = (ringIndex + 1) * RING_SPACING * (1 + distortion);
        const x = 3200 + radius * Math.cos(angle);
        const y = 1400 + 0.72 * radius * Math.sin(angle);
        return `${Math.round(x)} ${Math.round(y)}`;
    });
    return `M${points.join('L')}Z`;
}
