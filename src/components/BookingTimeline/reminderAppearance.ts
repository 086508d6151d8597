import type { IconName } from '../Icon/Icon';

/** The icon and label of a reminder control in each `ReminderState` that has one. */
export const REMINDER_APPEARANCE = {
    available: { icon: 'bell-plus-outline', labelKey: 'booking.remindMe' },
    set: { icon: 'bell-check', labelKey: 'booking.reminderSet' },
    silent: { icon: 'bell-off-outline', labelKey: 'booking.noReminder' },
} as const satisfies Record<string, { icon: IconName; labelKey: string }>;
