import { screen } from '@testing-library/react-native';
import { renderParkGuide } from '../../../test/support/parkGuide';
import type { PhoneOptions } from '../../../test/support/phone';
import { flushUpdates, pressButton } from '../../../test/support/renderApp';
import { getPark } from '../../catalog/parks';
import { getGoogleMapsUrl } from '../../domain/links';
import { TILE_TIMEOUT_MS } from './useTileLoad';

const PARK = getPark('kova');

async function openMap(options?: PhoneOptions) {
    const phone = await renderParkGuide(PARK.name, options);
    await pressButton('Open in map');
    return phone;
}

const waitForTimeout = () => flushUpdates(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
const getMapButton = () => screen.getByRole('button', { name: /Open in map/ });

test('shows a marker at the park', async () => {
    await openMap();

    expect(screen.getByTestId('mapView').props).toMatchObject({
        lat: PARK.lat,
        lon: PARK.lon,
        markerTitle: PARK.name,
    });
});

test('a build without a key opens Google Maps instead', async () => {
    const phone = await openMap({ services: { MapView: null } });

    expect(phone.system.openedUrls).toEqual([getGoogleMapsUrl(PARK)]);
});

test('offline, the button is disabled and gives the reason', async () => {
    await renderParkGuide(PARK.name, { isOnline: false });

    expect(getMapButton()).toBeDisabled();
    expect(getMapButton()).toHaveTextContent(/Needs a connection/);
});

test('a loaded map does not time out', async () => {
    await openMap();
    await flushUpdates(() => screen.getByTestId('mapView').props.onTilesLoad());

    await waitForTimeout();

    expect(screen.getByTestId('mapView')).toBeOnTheScreen();
});

describe('after a tile timeout', () => {
    test('shows Needs a connection', async () => {
        await openMap();

        await waitForTimeout();

        expect(screen.getByRole('heading', { name: 'Needs a connection' })).toBeOnTheScreen();
    });

    test('Try again loads the map again', async () => {
        await openMap();
        await waitForTimeout();

        await pressButton('Try again');

        expect(screen.getByTestId('mapView')).toBeOnTheScreen();
    });

    test('the button is disabled until the failure expires', async () => {
        const phone = await openMap();
        await waitForTimeout();
        await pressButton('Back');
        expect(getMapButton()).toBeDisabled();

        phone.clock.advanceTo('2027-03-12T18:01:00.000Z');
        await flushUpdates(() => jest.advanceTimersByTime(60_000));

        expect(getMapButton()).toBeEnabled();
    });
});
