import { fireEvent, render, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../map.service';
import { DeviceMapView } from './DeviceMapView';

jest.mock('react-native-maps', () => {
    const { createFakeView } = jest.requireActual('../../../test/fakes/views.fake');
    return {
        __esModule: true,
        default: createFakeView('map'),
        Marker: createFakeView('marker'),
        PROVIDER_GOOGLE: 'google',
    };
});

function renderMap(): MapViewProps {
    const props = {
        lat: 37.85,
        lon: -119.56,
        markerTitle: 'Yosemite',
        markerColor: '#D1406C',
        isDark: false,
        insets: { top: 105, bottom: 34 },
        onTilesLoad: jest.fn(),
    };
    render(<DeviceMapView {...props} />);
    return props;
}

const getMap = () => screen.getByTestId('map');

test('uses Google Maps', () => {
    renderMap();

    expect(getMap()).toHaveProp('provider', 'google');
});

test('centers the map on the marker', () => {
    const expectedCoordinate = { latitude: 37.85, longitude: -119.56 };

    renderMap();

    expect(screen.getByTestId('marker')).toHaveProp('coordinate', expectedCoordinate);
    expect(getMap().props.initialRegion).toMatchObject(expectedCoordinate);
});

test('reports tiles on onMapLoaded, not on onMapReady', () => {
    const { onTilesLoad } = renderMap();
    fireEvent(getMap(), 'mapReady');
    expect(onTilesLoad).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapLoaded');

    expect(onTilesLoad).toHaveBeenCalledTimes(1);
});

test('sets the padding only after the map is ready', () => {
    renderMap();
    expect(getMap().props.mapPadding).toBeUndefined();

    fireEvent(getMap(), 'mapReady');

    expect(getMap()).toHaveProp('mapPadding', { top: 105, bottom: 34, left: 0, right: 0 });
});

test('creates a new map when the theme changes', () => {
    const props = renderMap();
    const lightMap = getMap();

    screen.rerender(<DeviceMapView {...props} isDark />);

    expect(getMap() === lightMap).toBe(false);
    expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
});
