import type { PlannedReminder } from '../domain/reminders';
import { convertToZone, getLocalDate, hasSameOffset, type ZonedTime } from '../domain/zonedTime';
import type { Formatter } from './formatter';

interface ReminderContext {
    tripTitle: string;
    deviceTimeZone: string;
    /** The opening hour is the booking platform's default, not one that the park states. */
    isUsualHour: boolean;
}

/**
 * States the absolute time, because a notification can be delivered or read late. A booking time
 * in another zone is also stated in `deviceTimeZone`.
 */
export function formatReminderText(
    reminder: PlannedReminder,
    context: ReminderContext,
    formatter: Formatter,
): { title: string; body: string } {
    const time = formatTargetTime(reminder, context, formatter);
    return {
        title: formatTitle(reminder, formatter),
        body: formatter.joinFacts(time, context.tripTitle),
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
    { deviceTimeZone, isUsualHour }: ReminderContext,
    { t, formatDate, formatZonedTime, joinFacts }: Formatter,
): string | null {
    function formatDateTime(zonedTime: ZonedTime): string {
        return t(
            kind === 'opens' && isUsualHour ? 'booking.time.usualHour' : 'format.dateWithTime',
            {
                date: formatDate(getLocalDate(zonedTime), 'weekdayDayMonth'),
                time: formatZonedTime(zonedTime),
            },
        );
    }

    const { at, opensAt, opensOn, closesAt, closesOn } = reservation;
    const time = { starts: at, opens: opensAt, closes: closesAt }[kind];
    if (!time) {
        const date = kind === 'opens' ? opensOn : closesOn;
        return date && t('reminders.hourUnknown', { date: formatDate(date, 'weekdayDayMonth') });
    }
    // The user is at the park when a reservation starts, so the current device zone is irrelevant.
    if (kind === 'starts' || hasSameOffset(time, deviceTimeZone)) {
        return formatDateTime(time);
    }
    const dateTime = formatDateTime(convertToZone(time, deviceTimeZone));
    return joinFacts(t('reminderText.yourTime', { dateTime }), formatZonedTime(time));
}
