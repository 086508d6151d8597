import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ContourLines } from '../../src/components/ContourLines/ContourLines';
import { Pill } from '../../src/components/Pill/Pill';
import type { MapViewProps } from '../../src/services/map.service';
import type { PreviewOptions } from '../previewOptions';

/** `null`: the tiles never load. An offline preview opens the map only after it reconnects. */
const LOAD_DURATIONS_MS = { online: 200, slow: 8000, failing: null, offline: 200 };

const LIGHT_PALETTE = { land: '#F1EFE6', forest: '#CBE6CF', water: '#A5D4E8', road: '#FFFFFF' };
const DARK_PALETTE = { land: '#1B2A31', forest: '#1B3F38', water: '#17405A', road: '#4A5F68' };

const FOREST_PATH =
    'M96 236C140 170 226 176 268 214S372 262 380 352 330 452 336 528 258 668 178 640 92 566 48 520-6 410 30 350 66 282 96 236Z';
const RIVER_PATH = 'M400 250C340 280 330 340 284 372S262 470 200 492 110 480 70 560 30 690-10 720';
const LAKE_PATH = 'M104 310c14-22 44-26 58-14s-4 20-14 32-14 26-32 20-22-22-12-38Z';
const ROAD_PATH =
    'M-10 420C60 400 90 452 160 450S250 396 300 410 360 470 400 462M160 450C170 540 226 560 222 650S270 780 258 854M60 60C90 160 190 200 206 280S270 340 300 410';
const PIN_PATH = 'M16 44C6 30 0 24 0 16a16 16 0 0 1 32 0c0 8-6 14-16 28Z';

/** Returns a stand-in that draws the same schematic terrain for every park and loads no tiles. */
export function createPreviewMapView(
    network: PreviewOptions['network'],
): ComponentType<MapViewProps> {
    return function PreviewMapView({ onTilesLoad, ...props }: MapViewProps): ReactNode {
        const [isLoaded, setIsLoaded] = useState(false);
        const finishLoad = useEffectEvent(() => {
            setIsLoaded(true);
            onTilesLoad();
        });

        useEffect(() => {
            const durationMs = LOAD_DURATIONS_MS[network];
            if (durationMs !== null) {
                const timer = setTimeout(() => finishLoad(), durationMs);
                return () => clearTimeout(timer);
            }
        }, []);

        return isLoaded && <SchematicMap {...props} />;
    };
}

function SchematicMap({
    lat,
    lon,
    markerTitle,
    markerColor,
    isDark,
    insets,
}: Omit<MapViewProps, 'onTilesLoad'>): ReactNode {
    const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
    return (
        <View style={[styles.map, { backgroundColor: palette.land }]}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 390 844"
                preserveAspectRatio="xMidYMid slice"
                style={StyleSheet.absoluteFill}
            >
                <Path d={FOREST_PATH} fill={palette.forest} />
                <Path d={LAKE_PATH} fill={palette.water} />
                <Path d={RIVER_PATH} fill="none" stroke={palette.water} strokeWidth={4} />
                <Path d={ROAD_PATH} fill="none" stroke={palette.road} strokeWidth={4} />
            </Svg>
            <ContourLines color="positiveText" />
            <View style={styles.marker}>
                <Pill tone="brand" label={markerTitle} />
                <Svg width={32} height={44}>
                    <Path d={PIN_PATH} fill={markerColor} />
                    <Circle cx={16} cy={16} r={6} fill="#FFFFFF" />
                </Svg>
            </View>
            <Pill
                tone="surface"
                label={`Preview map · ${lat.toFixed(3)}, ${lon.toFixed(3)}`}
                style={[styles.attribution, { bottom: insets.bottom + 8 }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    marker: { alignItems: 'center', gap: 6, marginBottom: 60 },
    attribution: { position: 'absolute' },
});
