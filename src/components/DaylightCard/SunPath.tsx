import type { ReactNode } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';
import { getDaylightProgress, type Daylight } from '../../domain/daylight';
import { useAppSelector } from '../../store/hooks';
import { selectDirection, selectNowMs } from '../../store/locale.selectors';
import { SUN_COLORS } from '../../theme/daylightColors';
import { SCENE_WIDTH } from './landscapes';

const PATH_INSET = 38;
const NOON_Y = 25;
const HORIZON_Y = 88;
/** The end of the path on a side where the sun stays above the horizon. */
const MIDNIGHT_Y = 66;
const SUN_RADIUS = 10;
const SEGMENT_COUNT = 32;
const MIRROR_TRANSFORM = `translate(${SCENE_WIDTH} 0) scale(-1 1)`;

interface SunPathProps {
    daylight: Daylight;
    color: string;
}

/** The sun is drawn at its current position while it is up, and at noon on any other day. */
export function SunPath({ daylight, color }: SunPathProps): ReactNode {
    // Each end must be above its label, and the labels follow the reading direction.
    const isMirrored = useAppSelector(selectDirection) === 'rtl';
    const progress = useAppSelector((state) => getDaylightProgress(daylight, selectNowMs(state)));
    const sunCenter = getPathPoint(daylight, progress ?? 0.5);
    const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
        const { cx, cy } = getPathPoint(daylight, index / SEGMENT_COUNT);
        return `${cx},${cy}`;
    });

    return (
        <G transform={isMirrored ? MIRROR_TRANSFORM : undefined}>
            <Polyline
                points={points.join(' ')}
                fill="none"
                stroke={color}
                strokeWidth={1.6}
                strokeLinecap="round"
                strokeDasharray="0.1 6"
            />
            <Circle {...getPathPoint(daylight, 0)} r={SUN_RADIUS} fill={SUN_COLORS.rising} />
            <Circle {...getPathPoint(daylight, 1)} r={SUN_RADIUS} fill={SUN_COLORS.setting} />
            <Circle {...sunCenter} r={SUN_RADIUS * 1.7} fill={SUN_COLORS.high} opacity={0.28} />
            <Circle {...sunCenter} r={SUN_RADIUS} fill={SUN_COLORS.high} />
        </G>
    );
}

/** Returns the point of a parabola at `progress`, from 0 to 1. */
function getPathPoint(daylight: Daylight, progress: number): { cx: number; cy: number } {
    const nearestEventMs = progress < 0.5 ? daylight.sunriseMs : daylight.sunsetMs;
    const endY = nearestEventMs === null ? MIDNIGHT_Y : HORIZON_Y;
    return {
        cx: PATH_INSET + progress * (SCENE_WIDTH - 2 * PATH_INSET),
        cy: NOON_Y + (endY - NOON_Y) * (2 * progress - 1) ** 2,
    };
}
