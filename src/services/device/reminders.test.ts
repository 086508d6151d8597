import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import {
    notificationState,
    resetNotificationState,
    tapNotification,
} from '../../../test/mocks/expoNotifications.mock';
import { describeOnPlatform } from '../../../test/support/platform';
import { deviceClock } from './environment';
import { createDeviceReminders } from './reminders';

jest.mock(
    'expo-notifications',
    () => jest.requireActual('../../../test/mocks/expoNotifications.mock').expoNotificationsMock,
);

const NOW_MS = Date.parse('2027-03-12T18:00:00Z');
const FIRE_AT = new Date('2027-03-15T14:00:00Z');

const createReminders = () => createDeviceReminders(deviceClock);

async function createGrantedReminders() {
    const reminders = createReminders();
    await reminders.configureChannel('Reminders');
    await reminders.requestPermission();
    return reminders;
}

beforeEach(() => {
    jest.setSystemTime(NOW_MS);
    jest.clearAllMocks();
    resetNotificationState();
});

describe('permission', () => {
    test('is requestable on a fresh install', async () => {
        expect(await createReminders().permissionStatus()).toBe('requestable');
    });

    test('is granted after the user allows it', async () => {
        expect(await createReminders().requestPermission()).toBe('granted');
    });

    test('is final after one denial on iOS only', async () => {
        notificationState.shouldUserGrant = false;

        expect(await createReminders().requestPermission()).toBe(
            Platform.OS === 'ios' ? 'denied' : 'requestable',
        );
    });

    test('is not requested after a final denial', async () => {
        notificationState.permission = { granted: false, canAskAgain: false, status: 'denied' };

        await createReminders().requestPermission();

        expect(notificationState.promptCount).toBe(0);
    });
});

describe('schedule', () => {
    test('sends a time-sensitive request with a fixed instant', async () => {
        const reminders = await createGrantedReminders();

        expect(await reminders.schedule('first', FIRE_AT, 'Title', 'Body')).toBe('scheduled');
        expect(notificationState.requests).toMatchObject([
            {
                identifier: 'first',
                content: { title: 'Title', body: 'Body', interruptionLevel: 'timeSensitive' },
                trigger: { type: 'date', date: FIRE_AT },
            },
        ]);
    });

    test('replaces the request with the same id', async () => {
        const reminders = await createGrantedReminders();

        await reminders.schedule('first', FIRE_AT, 'Old', '');
        await reminders.schedule('first', FIRE_AT, 'New', '');

        expect(notificationState.requests).toMatchObject([{ content: { title: 'New' } }]);
    });

    test('returns denied and sends nothing without permission', async () => {
        expect(await createReminders().schedule('first', FIRE_AT, 'Title', '')).toBe('denied');
        expect(notificationState.requests).toEqual([]);
    });

    test.each([-60_000, 0, 4999])('skips a trigger that is %d ms ahead', async (leadTimeMs) => {
        const reminders = await createGrantedReminders();
        const fireAt = new Date(NOW_MS + leadTimeMs);

        expect(await reminders.schedule('first', fireAt, 'Title', '')).toBe('skipped');
    });

    test('keeps a pending request that is about to fire', async () => {
        const reminders = await createGrantedReminders();
        await reminders.schedule('first', FIRE_AT, 'Title', '');
        jest.setSystemTime(FIRE_AT);

        await reminders.schedule('first', FIRE_AT, 'Title', '');

        expect(await reminders.getPendingIds()).toEqual(['first']);
    });

    test('holds maxPendingCount requests without losing one', async () => {
        const reminders = await createGrantedReminders();

        for (let index = 0; index < reminders.maxPendingCount; index += 1) {
            await reminders.schedule(String(index), FIRE_AT, 'Title', '');
        }

        expect(await reminders.getPendingIds()).toHaveLength(Platform.OS === 'ios' ? 60 : 400);
    });
});

test('cancel removes only the given request', async () => {
    const reminders = await createGrantedReminders();
    await reminders.schedule('first', FIRE_AT, 'Title', '');
    await reminders.schedule('second', FIRE_AT, 'Title', '');

    await reminders.cancel('first');

    expect(await reminders.getPendingIds()).toEqual(['second']);
});

test('shows a reminder that fires in the foreground', async () => {
    createReminders();

    const behavior = await notificationState.handler?.handleNotification({} as never);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('subscribeToTaps', () => {
    const listener = jest.fn();

    test('reports a tap while the app is running', () => {
        createReminders().subscribeToTaps(listener);

        tapNotification('first', 1000);

        expect(listener.mock.calls).toEqual([[{ reminderId: 'first', tapId: 'first@1000' }]]);
    });

    test('reports the tap that launched the app to the first subscription only', () => {
        tapNotification('first', 1000);
        const reminders = createReminders();

        const unsubscribe = reminders.subscribeToTaps(listener);
        unsubscribe();
        reminders.subscribeToTaps(listener);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('reports nothing after unsubscribing', () => {
        const unsubscribe = createReminders().subscribeToTaps(listener);

        unsubscribe();
        tapNotification('first', 1000);

        expect(listener).not.toHaveBeenCalled();
    });
});

describeOnPlatform('ios', () => {
    test('has no exact alarm settings', () => {
        expect(createReminders().openExactAlarmSettings).toBeNull();
    });
});

describeOnPlatform('android', () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent');
    const setApiLevel = (level: number) =>
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

    test('schedules on the high-importance channel that it created', async () => {
        const reminders = await createGrantedReminders();

        await reminders.schedule('first', FIRE_AT, 'Title', '');

        const { channelId } = notificationState.requests[0]!.trigger as { channelId: string };
        expect(notificationState.channels.get(channelId)).toEqual({
            name: 'Reminders',
            importance: AndroidImportance.HIGH,
        });
    });

    test('reports a disabled channel as denied', async () => {
        const reminders = await createGrantedReminders();

        notificationState.channels.get('reminders')!.importance = AndroidImportance.NONE;

        expect(await reminders.permissionStatus()).toBe('denied');
    });

    test('reports disabled notifications as denied although the permission is granted', async () => {
        notificationState.permission = { granted: true, canAskAgain: true, status: 'denied' };

        expect(await createReminders().permissionStatus()).toBe('denied');
    });

    test('has no exact alarm settings before Android 12', () => {
        setApiLevel(30);

        expect(createReminders().openExactAlarmSettings).toBeNull();
    });

    test('opens the exact alarm settings from Android 12', async () => {
        setApiLevel(31);
        sendIntent.mockResolvedValueOnce();

        await createReminders().openExactAlarmSettings?.();

        expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    });

    test("opens the app's settings when no activity handles the intent", async () => {
        setApiLevel(34);
        sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

        await createReminders().openExactAlarmSettings?.();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});
