import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { noAdSlot } from '../../../dev/adSlots';
import { openTestDatabase } from '../../../test/support/database';
import { flushUpdates } from '../../../test/support/renderApp';
import { App } from '../../App';
import { createDeviceServices } from './deviceServices';

const mockAccessedModules = new Set<string>();

/** Records the first read of an export, which is when Metro evaluates a module. */
function mockDeferredModule(name: string) {
    return new Proxy(
        {},
        {
            get(_target, property) {
                if (property !== '__esModule') {
                    mockAccessedModules.add(name);
                }
                return true;
            },
        },
    );
}

jest.mock('./DeviceMapView', () => mockDeferredModule('map'));
jest.mock('./DeviceWebView', () => mockDeferredModule('web view'));
jest.mock('./IosInlinePicker', () => mockDeferredModule('iOS picker'));
jest.mock('@react-native-community/datetimepicker', () => mockDeferredModule('picker'));
jest.mock('expo-calendar/legacy', () => mockDeferredModule('calendar'));
jest.mock('expo-document-picker', () => mockDeferredModule('document picker'));
jest.mock('expo-file-system', () => mockDeferredModule('file system'));
jest.mock('expo-sharing', () => mockDeferredModule('sharing'));
jest.mock('react-native-view-shot', () => mockDeferredModule('view shot'));

jest.mock(
    'expo-notifications',
    () => jest.requireActual('../../../test/mocks/expoNotifications.mock').expoNotificationsMock,
);
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: 'America/Los_Angeles', uses24hourClock: false }],
    getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', measurementSystem: 'us' }],
}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: () => ({ remove: jest.fn() }),
    getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-splash-screen', () => ({
    hide: jest.fn(),
    preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function launchOnDeviceServices() {
    render(<App services={createDeviceServices(noAdSlot)} />);
    await flushUpdates();
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(openDatabaseAsync).mockImplementation(async () => openTestDatabase() as never);
    Constants.expoConfig!.extra = { hasGoogleMapsKey: { ios: true, android: true } };
});

test('the app shows its first screen on the device services', async () => {
    await launchOnDeviceServices();

    expect(screen.getByRole('tab', { name: 'Parks' })).toBeOnTheScreen();
});

test('start-up reads no map, web view, calendar, picker or file module', async () => {
    await launchOnDeviceServices();

    expect([...mockAccessedModules]).toEqual([]);
});

test('keeps the splash screen until the app hides it', () => {
    const { system } = createDeviceServices(noAdSlot);
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);

    system.hideSplashScreen();

    expect(hide).toHaveBeenCalledTimes(1);
});

test('opens one database connection', async () => {
    const services = createDeviceServices(noAdSlot);

    expect(await services.openDatabase()).toBe(await services.openDatabase());
});

test('opens the database again after a failure', async () => {
    const services = createDeviceServices(noAdSlot);
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));

    await expect(services.openDatabase()).rejects.toThrow('SQLITE_CANTOPEN');
    await expect(services.openDatabase()).resolves.toHaveProperty('runAsync');
});

test('supplies a map when this platform has a key', () => {
    expect(createDeviceServices(noAdSlot).MapView).not.toBeNull();
});

test('supplies no map when only the other platform has a key', () => {
    Constants.expoConfig!.extra!.hasGoogleMapsKey[Platform.OS] = false;

    expect(createDeviceServices(noAdSlot).MapView).toBeNull();
});

test('supplies a picker dialog on Android and an inline picker on iOS', () => {
    const { dateTimePicker } = createDeviceServices(noAdSlot);

    expect(dateTimePicker.kind).toBe(Platform.OS === 'android' ? 'dialog' : 'inline');
});

test('DirectionView sets the direction style', () => {
    const { DirectionView } = createDeviceServices(noAdSlot);

    render(<DirectionView direction="rtl" style={{ flex: 1 }} />);

    expect(screen.root).toHaveStyle({ direction: 'rtl', flex: 1 });
});
