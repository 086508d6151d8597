import type { PermissionStatus } from '../../src/domain/permission';
import { MIN_LEAD_TIME_MS } from '../../src/domain/reminders';
import type { Reminders, ReminderTap, ScheduleResult } from '../../src/services/reminders.service';
import type { FakeClock } from './environment.fake';
import type { FakePermission } from './permission.fake';

export const IOS_REQUEST_LIMIT = 64;
export const ANDROID_ALARM_LIMIT = 500;

interface FakeReminder {
    id: string;
    fireAt: Date;
    title: string;
    body: string;
}

/** Behaves as iOS until `simulateAndroid` is called. */
export class FakeReminders implements Reminders {
    pending: FakeReminder[] = [];
    delivered: FakeReminder[] = [];
    scheduleCallCount = 0;
    channelName = '';
    maxPendingCount = 60;
    /** The delay of an inexact Android alarm. */
    deliveryDelayMs = 0;
    exactAlarmSettingsOpenCount = 0;
    openExactAlarmSettings: Reminders['openExactAlarmSettings'] = null;
    private isAndroid = false;
    private remindersWithoutAlarm = new Set<FakeReminder>();
    private tapListener: ((tap: ReminderTap) => void) | null = null;
    private launchTap: ReminderTap | null = null;

    constructor(
        private readonly clock: FakeClock,
        readonly permission: FakePermission,
    ) {
        clock.advanceEvents.subscribe(() => this.deliverDueReminders());
    }

    /** Applies the alarm limit and the exact alarm permission of Android 12 and later. */
    simulateAndroid(): void {
        this.isAndroid = true;
        this.maxPendingCount = 400;
        this.openExactAlarmSettings = async () => {
            this.exactAlarmSettingsOpenCount += 1;
        };
    }

    /** As a force stop on Android: the reminders are still reported as pending but never fire. */
    deleteAlarms(): void {
        this.remindersWithoutAlarm = new Set(this.pending);
    }

    /** While no app is running, the tap is reported to the next one that launches. */
    tapReminder({ id, fireAt }: FakeReminder): void {
        const tap = { reminderId: id, tapId: `${id}@${fireAt.getTime()}` };
        if (this.tapListener) {
            this.tapListener(tap);
        } else {
            this.launchTap = tap;
        }
    }

    async schedule(id: string, fireAt: Date, title: string, body: string): Promise<ScheduleResult> {
        this.scheduleCallCount += 1;
        if (this.permission.status !== 'granted') {
            return 'denied';
        }
        if (fireAt.getTime() - this.clock.getNowMs() < MIN_LEAD_TIME_MS) {
            return 'skipped';
        }
        const reminders = [
            ...this.pending.filter((other) => other.id !== id),
            { id, fireAt, title, body },
        ];
        if (this.isAndroid && reminders.length > ANDROID_ALARM_LIMIT) {
            throw new Error(`The alarm count exceeds ${ANDROID_ALARM_LIMIT}`);
        }
        this.pending = this.isAndroid ? reminders : reminders.slice(-IOS_REQUEST_LIMIT);
        return 'scheduled';
    }

    async cancel(id: string): Promise<void> {
        this.pending = this.pending.filter((reminder) => reminder.id !== id);
    }

    async getPendingIds(): Promise<string[]> {
        return this.pending.map(({ id }) => id);
    }

    async permissionStatus(): Promise<PermissionStatus> {
        return this.permission.status;
    }

    async requestPermission(): Promise<PermissionStatus> {
        return this.permission.request();
    }

    async configureChannel(name: string): Promise<void> {
        this.channelName = name;
    }

    subscribeToTaps(listener: (tap: ReminderTap) => void): () => void {
        this.tapListener = listener;
        if (this.launchTap) {
            listener(this.launchTap);
            this.launchTap = null;
        }
        return () => {
            this.tapListener = null;
        };
    }

    private deliverDueReminders(): void {
        const dueReminders = this.pending.filter(
            (reminder) =>
                reminder.fireAt.getTime() + this.deliveryDelayMs <= this.clock.getNowMs() &&
                !this.remindersWithoutAlarm.has(reminder),
        );
        this.pending = this.pending.filter((reminder) => !dueReminders.includes(reminder));
        if (this.permission.status === 'granted') {
            this.delivered.push(...dueReminders);
        }
    }
}
