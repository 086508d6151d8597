import { screen } from '@testing-library/react-native';
import { renderParkGuide } from '../../test/support/parkGuide';
import { flushUpdates, pressButton } from '../../test/support/renderApp';
import { getPark } from '../catalog/parks';

const PARK = getPark('kova');

async function pressReserveOffline() {
    const phone = await renderParkGuide(PARK.name, { isOnline: false });
    await pressButton('Reserve');
    return phone;
}

test('offline, a link opens a sheet with its text', async () => {
    await pressReserveOffline();

    expect(screen.getByRole('heading', { name: 'Needs a connection' })).toBeOnTheScreen();
    expect(screen.getByText('recreation.gov/camping/gateways/2795')).toBeOnTheScreen();
});

test('Copy link copies the complete URL', async () => {
    const phone = await pressReserveOffline();

    await pressButton('Copy link');

    expect(phone.system.clipboardText).toBe(PARK.reserveUrl);
});

test('Try again reports that the device is still offline', async () => {
    await pressReserveOffline();

    await pressButton('Try again');

    expect(screen.getByText(/^Still no connection/)).toBeOnTheScreen();
});

test('Try again opens the page once the device is online', async () => {
    const phone = await pressReserveOffline();
    await flushUpdates(() => phone.network.setOnline(true));

    await pressButton('Try again');

    expect(screen.getByTestId('webView')).toHaveProp('url', PARK.reserveUrl);
});
