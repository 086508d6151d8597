import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, PixelRatio } from 'react-native';
import type { UnitSystem } from '../../domain/settings';
import type { Clock, Device, Network } from '../environment.service';

const DISTANCE_UNITS = { us: 'imperial', uk: 'imperial', metric: 'metric' } as const;

export const deviceClock: Clock = { getNowMs: () => Date.now() };

export const device: Device = {
    getSettings() {
        const locales = getLocales();
        const [{ regionCode, measurementSystem, temperatureUnit }] = locales;
        const temperatureUnits: UnitSystem =
            temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric';
        return {
            timeZone: getDeviceTimeZone(),
            languageTags: locales.map(({ languageTag }) => languageTag),
            regionCode,
            is24HourClock: getCalendars()[0].uses24hourClock,
            distanceUnits: DISTANCE_UNITS[measurementSystem ?? 'metric'],
            temperatureUnits,
            fontScale: PixelRatio.getFontScale(),
        };
    },
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (status) => {
            if (status === 'active') {
                listener();
            }
        });
        return () => subscription.remove();
    },
};

export const deviceNetwork: Network = {
    isOnline: async () => hasConnection(await getNetworkStateAsync()),
    subscribeToChanges(listener) {
        const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
        return () => subscription.remove();
    },
};

/** Asks the operating system on every call, because Hermes caches the zone until a restart. */
export function getDeviceTimeZone(): string {
    // expo-localization returns `null` only on the web.
    return getCalendars()[0].timeZone ?? 'UTC';
}

function hasConnection({ isConnected, isInternetReachable }: NetworkState): boolean {
    return isConnected !== false && isInternetReachable !== false;
}
