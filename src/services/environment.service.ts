import type { DeviceSettings } from '../domain/settings';

export type Unsubscribe = () => void;

export interface Clock {
    getNowMs(): number;
}

export interface Device {
    getSettings(): DeviceSettings;
    subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Network {
    /** Resolves to `false` only when the device reports that it has no connection. */
    isOnline(): Promise<boolean>;
    subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}
