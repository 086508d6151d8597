import { memo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Point } from '../../domain/mapMarkers';
import { useAppTheme } from '../../theme/theme';

export const UnvisitedDot = memo(function UnvisitedDot({ x, y }: Point): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Circle
            cx={x}
            cy={y}
            r={3.3}
            fill={colors.surface}
            stroke={colors.textSecondary}
            strokeWidth={1.2}
        />
    );
});

export const VisitedDot = memo(function VisitedDot({ x, y }: Point): ReactNode {
    const { colors } = useAppTheme();
    return (
        <>
            <Circle cx={x} cy={y} r={6.3} fill={colors.progressFill} stroke={colors.surface} />
            <Checkmark x={x} y={y} color={colors.surface} />
        </>
    );
});

export function SelectedDot({ x, y, isVisited }: Point & { isVisited: boolean }): ReactNode {
    const { colors } = useAppTheme();
    return (
        <>
            <Circle cx={x} cy={y} r={12} fill={colors.attentionFill} fillOpacity={0.25} />
            <Circle
                cx={x}
                cy={y}
                r={7}
                fill={colors.attentionFill}
                stroke={colors.onBrand}
                strokeWidth={1.6}
            />
            {isVisited && <Checkmark x={x} y={y} color={colors.onBrand} />}
        </>
    );
}

function Checkmark({ x, y, color }: Point & { color: string }): ReactNode {
    return (
        <Path
            d={`M${x - 2.7} ${y + 0.1}l1.9 1.9 3.5-3.8`}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
}
