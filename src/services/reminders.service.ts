import type { PermissionStatus } from '../domain/permission';
import type { Unsubscribe } from './environment.service';

/** `skipped`: `fireAt` is in the past or less than `MIN_LEAD_TIME_MS` ahead. */
export type ScheduleResult = 'scheduled' | 'skipped' | 'denied';

export interface ReminderTap {
    reminderId: string;
    /** Identifies one delivery of the reminder. */
    tapId: string;
}

export interface Reminders {
    /** The number of pending reminders that the platform holds reliably. */
    maxPendingCount: number;
    /** Replaces a pending reminder that has the same `id`. */
    schedule(id: string, fireAt: Date, title: string, body: string): Promise<ScheduleResult>;
    cancel(id: string): Promise<void>;
    getPendingIds(): Promise<string[]>;
    permissionStatus(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    /** Creates or renames the Android notification channel. */
    configureChannel(name: string): Promise<void>;
    /** Also reports the tap that launched the app. */
    subscribeToTaps(listener: (tap: ReminderTap) => void): Unsubscribe;
    /** `null` where exact alarms need no permission: on iOS and before Android 12. */
    openExactAlarmSettings: (() => Promise<void>) | null;
}
