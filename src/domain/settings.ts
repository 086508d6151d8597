import type { Language } from './language';
import type { ReminderOffsetMin } from './reminderOffsets';

export type UnitSystem = 'imperial' | 'metric';
export type AdConsent = 'unknown' | 'granted' | 'denied';

export interface Settings {
    language: Language | 'system';
    theme: 'system' | 'light' | 'dark';
    units: UnitSystem | 'system';
    defaultOffsetsMin: ReminderOffsetMin[];
    adConsent: AdConsent;
    hasRequestedNotifications: boolean;
    hasRequestedExactAlarms: boolean;
    /** Android can deliver a notification tap again after a restart. */
    handledReminderTapIds: string[];
}

export const DEFAULT_SETTINGS: Settings = {
    language: 'system',
    theme: 'system',
    units: 'system',
    defaultOffsetsMin: [1440, 120],
    adConsent: 'unknown',
    hasRequestedNotifications: false,
    hasRequestedExactAlarms: false,
    handledReminderTapIds: [],
};

/** The operating system's settings. They can change while the app is open. */
export interface DeviceSettings {
    timeZone: string;
    /** BCP 47 tags in order of preference. */
    languageTags: string[];
    regionCode: string | null;
    /** `null` when the device does not report it. */
    is24HourClock: boolean | null;
    distanceUnits: UnitSystem;
    temperatureUnits: UnitSystem;
    fontScale: number;
}
