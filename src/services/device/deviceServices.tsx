import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Database } from '../../storage/database';
import type { AdSlot } from '../adSlot.service';
import type { Services } from '../services';
import { deviceCalendar } from './calendar';
import { androidPicker, iosPicker } from './dateTimePicker';
import { DeviceDirectionView } from './DeviceDirectionView';
import { DeviceMapView } from './DeviceMapView';
import { DeviceWebView } from './DeviceWebView';
import { device, deviceClock, deviceNetwork } from './environment';
import { createDeviceFiles } from './files';
import { createDeviceReminders } from './reminders';
import { createDeviceSystem } from './system';

const DATABASE_NAME = 'parkward.db';

/**
 * Also keeps the splash screen visible until `system.hideSplashScreen` is called.
 *
 * Metro evaluates a module when one of its named exports is first read. The adapters read theirs
 * inside functions, and the wrapper components below do the same for the map and the web view.
 */
export function createDeviceServices(adSlot: AdSlot): Services {
    preventAutoHideAsync().catch(logError);
    // Android mounts the app again when it recreates the activity. The connection is reused.
    let database: Database | null = null;
    return {
        async openDatabase() {
            database ??= await openDatabaseAsync(DATABASE_NAME);
            return database;
        },
        createUuid: () => randomUUID(),
        logError,
        clock: deviceClock,
        device,
        network: deviceNetwork,
        reminders: createDeviceReminders(deviceClock),
        calendar: deviceCalendar,
        files: createDeviceFiles(),
        system: createDeviceSystem(logError),
        adSlot,
        dateTimePicker: Platform.OS === 'android' ? androidPicker : iosPicker,
        DirectionView: DeviceDirectionView,
        WebView: (props) => <DeviceWebView {...props} />,
        MapView: hasGoogleMapsKey() ? (props) => <DeviceMapView {...props} /> : null,
    };
}

/** Android crashes when a map mounts without a key. app.config.ts sets the flags. */
function hasGoogleMapsKey(): boolean {
    return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

function logError(error: unknown): void {
    console.warn(error);
}
