import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Progress } from '../../domain/progress';
import { useAppTheme } from '../../theme/theme';
import { styles } from './style';

const VIEW_BOX = '-56 -56 112 112';
const INNER_RADIUS = 45;
const EMPTY_TICK_RADIUS = 52.5;
const FILLED_TICK_RADIUS = 54.5;

interface ProgressRingProps {
    progress: Progress;
    size: number;
}

/** One tick for each park, clockwise from the top, around `children`. For a dark background. */
export function ProgressRing({
    progress: { visitCount, parkCount },
    size,
    children,
}: PropsWithChildren<ProgressRingProps>): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const tickPaths = Array.from({ length: parkCount }, (_, index) =>
        buildTickPath(
            (2 * Math.PI * index) / parkCount,
            index < visitCount ? FILLED_TICK_RADIUS : EMPTY_TICK_RADIUS,
        ),
    );

    return (
        <View
            accessible
            role="img"
            aria-label={t('passport.progress', { visitCount, parkCount })}
            style={[styles.ring, { width: size, height: size }]}
        >
            <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
                <G strokeWidth={2.6} strokeLinecap="round">
                    <Path d={tickPaths.slice(visitCount).join('')} stroke={colors.brandDivider} />
                    <Path
                        d={tickPaths.slice(0, visitCount).join('')}
                        stroke={colors.brandHighlight}
                    />
                </G>
            </Svg>
            {children}
        </View>
    );
}

function buildTickPath(angle: number, outerRadius: number): string {
    const formatPoint = (radius: number): string =>
        `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(INNER_RADIUS)}L${formatPoint(outerRadius)}`;
}
