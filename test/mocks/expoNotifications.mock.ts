import type {
    DateTriggerInput,
    NotificationChannelInput,
    NotificationHandler,
    NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createEmitter } from '../fakes/emitter';
import { ANDROID_ALARM_LIMIT, IOS_REQUEST_LIMIT } from '../fakes/reminders.fake';

interface TapResponse {
    notification: { date: number; request: { identifier: string } };
}

function createState() {
    return {
        permission: {
            granted: false,
            canAskAgain: true,
            // Android 13 and later report a fresh install as denied.
            status: Platform.OS === 'android' ? 'denied' : 'undetermined',
        },
        shouldUserGrant: true,
        promptCount: 0,
        requests: [] as NotificationRequestInput[],
        channels: new Map<string, NotificationChannelInput>(),
        handler: null as NotificationHandler | null,
        lastResponse: null as TapResponse | null,
        responses: createEmitter<TapResponse>(),
    };
}

/** The operating system's side of expo-notifications. */
export const notificationState = createState();

export function resetNotificationState() {
    Object.assign(notificationState, createState());
}

export function tapNotification(identifier: string, date: number) {
    const response = { notification: { date, request: { identifier } } };
    notificationState.lastResponse = response;
    notificationState.responses.emit(response);
}

function removeRequest(id: string | undefined) {
    notificationState.requests = notificationState.requests.filter(
        ({ identifier }) => identifier !== id,
    );
}

export const expoNotificationsMock = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    AndroidNotificationPriority: { HIGH: 'high' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async () => notificationState.permission,
    async requestPermissionsAsync() {
        const granted = notificationState.shouldUserGrant;
        notificationState.promptCount += 1;
        const maxPromptCount = Platform.OS === 'ios' ? 1 : 2;
        notificationState.permission = {
            granted,
            canAskAgain: granted || notificationState.promptCount < maxPromptCount,
            status: granted ? 'granted' : 'denied',
        };
        return notificationState.permission;
    },
    async scheduleNotificationAsync(request: NotificationRequestInput) {
        const isPast = Number((request.trigger as DateTriggerInput).date) <= Date.now();
        if (isPast && Platform.OS === 'ios') {
            throw new Error('The time interval must be greater than 0');
        }
        removeRequest(request.identifier);
        if (Platform.OS === 'android' && notificationState.requests.length >= ANDROID_ALARM_LIMIT) {
            throw new Error(`The alarm count exceeds ${ANDROID_ALARM_LIMIT}`);
        }
        if (!isPast) {
            notificationState.requests.push(request);
        }
        if (Platform.OS === 'ios') {
            notificationState.requests = notificationState.requests.slice(-IOS_REQUEST_LIMIT);
        }
        return request.identifier;
    },
    cancelScheduledNotificationAsync: async (id: string) => removeRequest(id),
    getAllScheduledNotificationsAsync: async () => notificationState.requests,
    getNotificationChannelAsync: async (id: string) => notificationState.channels.get(id) ?? null,
    async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
        // Android keeps the importance of an existing channel.
        const { importance } = notificationState.channels.get(id) ?? channel;
        notificationState.channels.set(id, { ...channel, importance });
    },
    setNotificationHandler(handler: NotificationHandler) {
        notificationState.handler = handler;
    },
    addNotificationResponseReceivedListener: (listener: (response: TapResponse) => void) => ({
        remove: notificationState.responses.subscribe(listener),
    }),
    getLastNotificationResponse: () => notificationState.lastResponse,
    clearLastNotificationResponse() {
        notificationState.lastResponse = null;
    },
};
