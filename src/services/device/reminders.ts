import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    AndroidNotificationPriority,
    cancelScheduledNotificationAsync,
    clearLastNotificationResponse,
    getAllScheduledNotificationsAsync,
    getLastNotificationResponse,
    getNotificationChannelAsync,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
    type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '../../domain/permission';
import { MIN_LEAD_TIME_MS } from '../../domain/reminders';
import type { Clock, Unsubscribe } from '../environment.service';
import type { Reminders, ReminderTap } from '../reminders.service';
import { toPermissionStatus } from './permission';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

export function createDeviceReminders(clock: Clock): Reminders {
    // Without a handler, a reminder that fires in the foreground is not shown.
    setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    // Every sync reads the status first, so `schedule` need not read it again for each reminder.
    let lastStatus: PermissionStatus | null = null;
    async function refreshStatus(): Promise<PermissionStatus> {
        lastStatus = await readPermissionStatus();
        return lastStatus;
    }

    const needsExactAlarmPermission =
        Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

    return {
        // iOS keeps only the 64 most recently added requests. Android throws above 500 alarms.
        maxPendingCount: Platform.OS === 'ios' ? 60 : 400,
        async schedule(id, fireAt, title, body) {
            if (lastStatus !== 'granted' && (await refreshStatus()) !== 'granted') {
                return 'denied';
            }
            if (fireAt.getTime() - clock.getNowMs() < MIN_LEAD_TIME_MS) {
                return 'skipped';
            }
            await scheduleNotificationAsync({
                identifier: id,
                content: {
                    title,
                    body,
                    sound: true,
                    interruptionLevel: 'timeSensitive',
                    priority: AndroidNotificationPriority.HIGH,
                },
                trigger: {
                    type: SchedulableTriggerInputTypes.DATE,
                    date: fireAt,
                    channelId: CHANNEL_ID,
                },
            });
            return 'scheduled';
        },
        cancel: (id) => cancelScheduledNotificationAsync(id),
        async getPendingIds() {
            const requests = await getAllScheduledNotificationsAsync();
            return requests.map(({ identifier }) => identifier);
        },
        permissionStatus: refreshStatus,
        async requestPermission() {
            if ((await refreshStatus()) === 'requestable') {
                await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
            }
            return refreshStatus();
        },
        configureChannel,
        subscribeToTaps,
        openExactAlarmSettings: needsExactAlarmPermission ? openExactAlarmSettings : null,
    };
}

async function readPermissionStatus(): Promise<PermissionStatus> {
    const status = toPermissionStatus(await getPermissionsAsync());
    if (status === 'granted' && Platform.OS === 'android') {
        const channel = await getNotificationChannelAsync(CHANNEL_ID);
        return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
    }
    return status;
}

async function configureChannel(name: string): Promise<void> {
    if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
    }
}

function subscribeToTaps(listener: (tap: ReminderTap) => void): Unsubscribe {
    function reportTap({ notification: { request, date } }: NotificationResponse): void {
        clearLastNotificationResponse();
        listener({ reminderId: request.identifier, tapId: `${request.identifier}@${date}` });
    }

    const subscription = addNotificationResponseReceivedListener(reportTap);
    // The tap that launched the app precedes every listener.
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) {
        reportTap(launchResponse);
    }
    return () => subscription.remove();
}

/** Opens the app's settings page on a device that has no activity for the intent. */
function openExactAlarmSettings(): Promise<void> {
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
        Linking.openSettings(),
    );
}
