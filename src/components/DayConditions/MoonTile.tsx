import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MOON_COLORS } from '../../theme/daylightColors';
import { RADII } from '../../theme/layout';

const TILE_SIZE = 36;
const CENTER = TILE_SIZE / 2;
const RADIUS = 11;

interface MoonTileProps {
    illuminatedFraction: number;
    isLitFromRight: boolean;
}

export function MoonTile({ illuminatedFraction, isLitFromRight }: MoonTileProps): ReactNode {
    // The lit area lies between the right limb and the terminator, which is half an ellipse.
    const terminatorRadius = (RADIUS * Math.abs(2 * illuminatedFraction - 1)).toFixed(2);
    const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
    const limb = `M${CENTER} ${CENTER - RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}`;
    const terminator = `a${terminatorRadius} ${RADIUS} 0 0 ${sweepFlag} 0 ${-2 * RADIUS}`;
    return (
        <View aria-hidden>
            <Svg width={TILE_SIZE} height={TILE_SIZE}>
                <Rect width={TILE_SIZE} height={TILE_SIZE} rx={RADII.tile} fill={MOON_COLORS.sky} />
                <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill={MOON_COLORS.shadow} />
                <Path
                    d={`${limb}${terminator}Z`}
                    fill={MOON_COLORS.light}
                    transform={isLitFromRight ? undefined : `rotate(180 ${CENTER} ${CENTER})`}
                />
            </Svg>
        </View>
    );
}
