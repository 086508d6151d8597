import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapViewProps } from '../map.service';

/** In degrees; wide enough for most parks and their access roads. */
const REGION_SPAN = { latitudeDelta: 1.2, longitudeDelta: 1.2 };

/** Requires a Google Maps key: Android crashes when a map mounts without one. */
export function DeviceMapView(props: MapViewProps): ReactNode {
    // Android reads `userInterfaceStyle` only when it creates the map.
    return <GoogleMap key={String(props.isDark)} {...props} />;
}

function GoogleMap({
    lat,
    lon,
    markerTitle,
    markerColor,
    isDark,
    insets,
    onTilesLoad,
}: MapViewProps): ReactNode {
    const [isReady, setIsReady] = useState(false);
    const coordinate = { latitude: lat, longitude: lon };
    return (
        <MapView
            provider={PROVIDER_GOOGLE}
            initialRegion={{ ...coordinate, ...REGION_SPAN }}
            userInterfaceStyle={isDark ? 'dark' : 'light'}
            // Android applies a padding change to its map object, which is null until it is ready.
            mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
            toolbarEnabled={false}
            onMapReady={() => setIsReady(true)}
            onMapLoaded={() => onTilesLoad()}
            style={StyleSheet.absoluteFill}
        >
            <Marker coordinate={coordinate} title={markerTitle} pinColor={markerColor} />
        </MapView>
    );
}
