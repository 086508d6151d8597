import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { NOTCH_RADIUS, useStyles } from './style';

/** Draws the dotted line and side notches over the edge between a ticket's header and body. */
export function TicketDivider(): ReactNode {
    const { colors } = useAppTheme();
    const styles = useStyles();
    return (
        <View aria-hidden pointerEvents="none" style={styles.divider}>
            <Svg width="100%" height={2 * NOTCH_RADIUS}>
                <Line
                    x1={0}
                    x2="100%"
                    y1={NOTCH_RADIUS}
                    y2={NOTCH_RADIUS}
                    stroke={colors.surface}
                    strokeWidth={4}
                    strokeDasharray="1 8"
                    strokeLinecap="round"
                />
                <Circle cx={0} cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.canvas} />
                <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.canvas} />
            </Svg>
        </View>
    );
}
