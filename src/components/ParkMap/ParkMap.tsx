import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { MAP, MAP_MARKERS } from '../../catalog/map';
import { getPark } from '../../catalog/parks';
import { findTappedMarker, type Point } from '../../domain/mapMarkers';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { InsetLabels } from './InsetLabels';
import { MapCallout } from './MapCallout';
import { SelectedDot, UnvisitedDot, VisitedDot } from './MapDots';
import { MapLand } from './MapLand';
import { useStyles } from './style';

/** In map units. */
const CALLOUT_OFFSET = 16;
/** In dp. A longer movement is a swipe. */
const MAX_TAP_MOVEMENT = 10;

interface ParkMapProps {
    /** The parks to draw. The default is all of them. Visited parks are read from the store. */
    parkIds?: string[];
    selectedParkId?: string;
    /** Without it, the map is a static picture. */
    onSelectPark?(parkId: string): void;
}

/** The offline map. It fills the width of its parent, whose background must be `surface`. */
export function ParkMap({ parkIds, selectedParkId, onSelectPark }: ParkMapProps): ReactNode {
    const { t } = useTranslation();
    const { DirectionView, system } = useServices();
    const styles = useStyles();
    const visits = useAppSelector((state) => state.visits);
    const [width, setWidth] = useState(MAP.width);
    const scale = width / MAP.width;

    const markers = MAP_MARKERS.filter(({ parkId }) => !parkIds || parkIds.includes(parkId));
    const visitedMarkers = markers.filter(({ parkId }) => parkId in visits);
    const unvisitedMarkers = markers.filter(({ parkId }) => !(parkId in visits));
    const selectedMarker = markers.find(({ parkId }) => parkId === selectedParkId);

    function selectNearestPark({ x, y }: Point): void {
        const marker = findTappedMarker(markers, { x: x / scale, y: y / scale }, selectedParkId);
        if (marker) {
            system.playHaptic('selection');
            onSelectPark?.(marker.parkId);
        }
    }

    const tapGesture = Gesture.Tap()
        .withTestId('parkMapTap')
        .enabled(onSelectPark !== undefined)
        .maxDistance(MAX_TAP_MOVEMENT)
        .runOnJS(true)
        .onStart(selectNearestPark);

    return (
        <DirectionView direction="ltr">
            <GestureDetector gesture={tapGesture}>
                <View
                    accessible
                    role="img"
                    aria-label={t('parkMap.description', {
                        parkCount: markers.length,
                        visitCount: visitedMarkers.length,
                    })}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                >
                    <View style={styles.canvas}>
                        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP.width} ${MAP.height}`}>
                            <MapLand />
                            {unvisitedMarkers.map(({ parkId, x, y }) => (
                                <UnvisitedDot key={parkId} x={x} y={y} />
                            ))}
                            {visitedMarkers.map(({ parkId, x, y }) => (
                                <VisitedDot key={parkId} x={x} y={y} />
                            ))}
                            {selectedMarker && (
                                <SelectedDot
                                    x={selectedMarker.x}
                                    y={selectedMarker.y}
                                    isVisited={selectedMarker.parkId in visits}
                                />
                            )}
                        </Svg>
                    </View>
                    <InsetLabels />
                    {selectedMarker && (
                        <MapCallout
                            key={selectedMarker.parkId}
                            text={getPark(selectedMarker.parkId).name}
                            anchor={{ x: selectedMarker.x * scale, y: selectedMarker.y * scale }}
                            offset={CALLOUT_OFFSET * scale}
                            mapWidth={width}
                        />
                    )}
                </View>
            </GestureDetector>
        </DirectionView>
    );
}
