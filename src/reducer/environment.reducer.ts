import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../domain/permission';
import type { DeviceSettings } from '../domain/settings';

type DatabaseStatus = 'opening' | 'ready' | 'failed' | 'newer_version';

/** State that is read from the device and never stored. */
interface Environment extends DeviceSettings {
    /** Updated every minute and on foreground. */
    nowMs: number;
    isOnline: boolean;
    /** `null` until the first check completes. */
    reminderPermission: PermissionStatus | null;
    databaseStatus: DatabaseStatus;
    /** When map tiles last failed to load; `null` after they have loaded. */
    mapFailureTimeMs: number | null;
}

const initialState: Environment = {
    timeZone: 'UTC',
    languageTags: [],
    regionCode: null,
    is24HourClock: null,
    distanceUnits: 'imperial',
    temperatureUnits: 'imperial',
    fontScale: 1,
    nowMs: 0,
    isOnline: true,
    reminderPermission: null,
    databaseStatus: 'opening',
    mapFailureTimeMs: null,
};

const environmentSlice = createSlice({
    name: 'environment',
    initialState,
    reducers: {
        updateEnvironment(state, action: PayloadAction<Partial<Environment>>) {
            Object.assign(state, action.payload);
        },
    },
});

export const { updateEnvironment } = environmentSlice.actions;
export const reduceEnvironment = environmentSlice.reducer;
