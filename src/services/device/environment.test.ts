import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, PixelRatio } from 'react-native';
import { device, deviceNetwork } from './environment';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(),
}));

function setLocales(...locales: Partial<Locale>[]) {
    jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
}

function setTimeZone(timeZone: string) {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock: true } as Calendar]);
}

beforeEach(() => {
    setTimeZone('Europe/Berlin');
    setLocales(
        {
            languageTag: 'de-DE',
            regionCode: 'DE',
            measurementSystem: 'metric',
            temperatureUnit: 'celsius',
        },
        { languageTag: 'he-IL', languageCode: 'iw', regionCode: 'IL' },
    );
});

describe('device settings', () => {
    test("are read from the operating system's settings", () => {
        jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5);

        expect(device.getSettings()).toEqual({
            timeZone: 'Europe/Berlin',
            languageTags: ['de-DE', 'he-IL'],
            regionCode: 'DE',
            is24HourClock: true,
            distanceUnits: 'metric',
            temperatureUnits: 'metric',
            fontScale: 1.5,
        });
    });

    test('follow a time zone change without a restart', () => {
        device.getSettings();

        setTimeZone('America/New_York');

        expect(device.getSettings().timeZone).toBe('America/New_York');
    });

    test.each([
        ['us', 'fahrenheit', 'imperial', 'imperial'],
        ['uk', 'celsius', 'imperial', 'metric'],
        [null, null, 'metric', 'metric'],
    ] as const)(
        'map %s and %s to %s distances and %s temperatures',
        (measurementSystem, temperatureUnit, distanceUnits, temperatureUnits) => {
            setLocales({ languageTag: 'en', measurementSystem, temperatureUnit });

            expect(device.getSettings()).toMatchObject({ distanceUnits, temperatureUnits });
        },
    );
});

test('reports only the active app state as the foreground', () => {
    const listener = jest.fn();
    device.subscribeToForeground(listener);
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitAppState('inactive');
    emitAppState('background');
    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
});

describe('network', () => {
    test.each([
        [{ isConnected: true, isInternetReachable: true }, true],
        [{}, true],
        [{ isConnected: false }, false],
        [{ isConnected: true, isInternetReachable: false }, false],
    ])('state %j is online: %s', async (state, expected) => {
        jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

        expect(await deviceNetwork.isOnline()).toBe(expected);
    });

    test('reports a lost connection', () => {
        const listener = jest.fn();
        deviceNetwork.subscribeToChanges(listener);
        const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

        emitNetworkState({ isConnected: false });

        expect(listener).toHaveBeenCalledWith(false);
    });
});
