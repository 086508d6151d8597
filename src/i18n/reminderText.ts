import type { PlannedReminder } from '../domain/reminders';
import { convertToZone, hasSameOffset } from '../domain/zonedTime';
import type { Formatter } from './formatter';

/**
 * States the absolute time, because a notification can be delivered or read late. With
 * `deviceTimeZone`, a booking time in another zone is also stated in the device's.
 */
export function formatReminderText(
    reminder: PlannedReminder,
    tripTitle: string,
    formatter: Formatter,
    deviceTimeZone?: string,
): { title: string; body: string } {
    return {
        title: formatTitle(reminder, formatter),
        body: formatter.joinFacts(formatTargetTime(reminder, formatter, deviceTimeZone), tripTitle),
    };
}

function formatTitle({ reservation, kind, offsetMin }: PlannedReminder, { t }: Formatter): string {
    const { name, isEstimate } = reservation;
    if (kind === 'starts') {
        return name;
    }
    if (isEstimate) {
        return t(`reminders.${kind}Expected`, { name });
    }
    const isOpenNow = kind === 'opens' && offsetMin === 0;
    return t(isOpenNow ? 'reminders.opensNow' : `reminders.${kind}Soon`, { name });
}

function formatTargetTime(
    { reservation, kind }: PlannedReminder,
    { t, formatDate, formatZonedDateTime, formatZonedTime, joinFacts }: Formatter,
    deviceTimeZone?: string,
): string | null {
    const { at, opensAt, opensOn, closesAt, closesOn } = reservation;
    const time = { starts: at, opens: opensAt, closes: closesAt }[kind];
    if (!time) {
        const date = kind === 'opens' ? opensOn : closesOn;
        return date && t('reminders.hourUnknown', { date: formatDate(date, 'weekdayDayMonth') });
    }
    // The user is at the park when a reservation starts, so the current device zone is irrelevant.
    if (kind === 'starts' || !deviceTimeZone || hasSameOffset(time, deviceTimeZone)) {
        return formatZonedDateTime(time);
    }
    const dateTime = formatZonedDateTime(convertToZone(time, deviceTimeZone));
    return joinFacts(t('reminderText.yourTime', { dateTime }), formatZonedTime(time));
}
