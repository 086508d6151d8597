import type { BookingOpening } from '../../domain/bookingOpenings';
import { canRemind } from '../../domain/computedBookings';
import { hasFutureReminder } from '../../domain/reminders';
import { hasConfirmation } from '../../domain/reservation';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs, selectTimeZone } from '../../store/locale.selectors';
import { selectAreRemindersOff } from '../../store/records.selectors';

/** `silent`: marked to book, but no reminder is scheduled. `unavailable`: too late for one. */
type ReminderState = 'available' | 'unavailable' | 'set' | 'silent' | 'booked';

export function useReminderState(opening: BookingOpening): ReminderState {
    const nowMs = useAppSelector(selectNowMs);
    const timeZone = useAppSelector(selectTimeZone);
    const areRemindersOff = useAppSelector(selectAreRemindersOff);
    const { reservation } = opening;
    if (!reservation) {
        return canRemind(opening, nowMs, timeZone) ? 'available' : 'unavailable';
    }
    if (hasConfirmation(reservation)) {
        return 'booked';
    }
    const hasReminder = hasFutureReminder([reservation], nowMs, timeZone);
    return hasReminder && !areRemindersOff ? 'set' : 'silent';
}
