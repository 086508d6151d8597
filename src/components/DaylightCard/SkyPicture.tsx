import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Daylight } from '../../domain/daylight';
import { POLAR_NIGHT_PALETTE, SKY_PALETTES } from '../../theme/daylightColors';
import { useAppTheme } from '../../theme/theme';
import { getLandscape, SCENE_HEIGHT, SCENE_WIDTH } from './landscapes';
import { styles } from './style';
import { SunPath } from './SunPath';

const LAND_LAYERS = ['ridge', 'ridgeShade', 'ground', 'foreground'] as const;

const STARS = Array.from({ length: 30 }, (_, index) => ({
    cx: 8 + index * 11.8,
    cy: 6 + ((index * index * 17) % 53),
    r: index % 4 === 0 ? 1.2 : 0.7,
}));

interface SkyPictureProps {
    parkId: string;
    daylight: Daylight;
}

export function SkyPicture({ parkId, daylight }: SkyPictureProps): ReactNode {
    const { dark } = useAppTheme();
    const gradientId = useId();
    const landscape = getLandscape(parkId);
    const isPolarNight = daylight.kind === 'polar_night';
    const palette = isPolarNight
        ? POLAR_NIGHT_PALETTE
        : SKY_PALETTES[landscape.paletteName][dark ? 'dark' : 'light'];

    return (
        <View aria-hidden style={styles.picture}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
                preserveAspectRatio="xMidYMax slice"
            >
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={palette.skyTop} />
                        <Stop offset={0.52} stopColor={palette.skyMiddle} />
                        <Stop offset={0.92} stopColor={palette.skyBottom} />
                    </LinearGradient>
                </Defs>
                <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
                {isPolarNight ? (
                    STARS.map((star) => <Circle key={star.cx} {...star} fill={palette.dots} />)
                ) : (
                    <SunPath daylight={daylight} color={palette.dots} />
                )}
                {LAND_LAYERS.map((layer) => (
                    <Path key={layer} d={landscape[layer]} fill={palette[layer]} />
                ))}
            </Svg>
        </View>
    );
}
