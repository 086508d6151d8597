import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { recomputeReservation } from '../../catalog/reservationRules';
import { planReminders, type PlannedReminder } from '../../domain/reminders';
import { isPendingBooking, type Reservation } from '../../domain/reservation';
import {
    applyReservationDraft,
    listOffsetOptions,
    type ReservationDraft,
} from '../../domain/reservationDraft';
import type { Trip } from '../../domain/trip';
import { hasSameOffset, toZonedTime } from '../../domain/zonedTime';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNowMs, selectTimeZone } from '../../store/locale.selectors';
import { selectAreRemindersOff } from '../../store/records.selectors';
import { FormField } from '../Form/FormField';
import { ReminderOffsetChips } from '../ReminderOffsetChips/ReminderOffsetChips';
import { FieldNote } from './FieldNote';
import { styles } from './style';
import { useReminderOffsets } from './useReminderOffsets';

interface ReminderFieldProps {
    trip: Trip;
    reservation: Reservation;
}

/** The reminder offsets, and a preview of the times at which they trigger. */
export const ReminderField = memo(function ReminderField({
    trip,
    reservation,
}: ReminderFieldProps): ReactNode {
    const { t, formatZonedDateTime } = useFormatter();
    const nowMs = useAppSelector(selectNowMs);
    const deviceTimeZone = useAppSelector(selectTimeZone);
    const areRemindersOff = useAppSelector(selectAreRemindersOff);
    const [at, opensAt, confirmation] = useWatch<
        ReservationDraft,
        ['at', 'opensAt', 'confirmation']
    >({ name: ['at', 'opensAt', 'confirmation'] });
    const [offsetsMin, changeOffsets] = useReminderOffsets(reservation, confirmation.trim() !== '');

    const draft = { ...reservation, at, opensAt, confirmation, reminderOffsetsMin: offsetsMin };
    const editedReservation = recomputeReservation(
        applyReservationDraft(reservation, draft, deviceTimeZone),
        trip,
    );
    const reminders = planReminders([editedReservation], nowMs, deviceTimeZone);

    /** The user will be in the zone of `at` when it starts, and books from the device's zone. */
    function formatTrigger({ kind, fireAtMs }: PlannedReminder): string {
        const timeZone = kind === 'starts' && at.timeZone ? at.timeZone : deviceTimeZone;
        const trigger = toZonedTime(fireAtMs, timeZone);
        const time = formatZonedDateTime(trigger);
        const typedTimeZone = kind === 'starts' ? timeZone : (opensAt.timeZone ?? timeZone);
        return hasSameOffset(trigger, typedTimeZone)
            ? time
            : t('timeZoneChoice.time.device', { time });
    }

    return (
        <FormField label={t('reservationEditor.remindBefore')}>
            <ReminderOffsetChips
                options={listOffsetOptions(reservation, opensAt)}
                value={offsetsMin}
                onChange={changeOffsets}
            />
            <View style={styles.preview}>
                {reminders.map((reminder) => (
                    <FieldNote
                        key={reminder.id}
                        icon="bell-outline"
                        text={formatTrigger(reminder)}
                    />
                ))}
                {reminders.length === 0 && (
                    <FieldNote
                        icon="bell-off-outline"
                        text={t(
                            `reservationEditor.noReminders.${getNoReminderReason(editedReservation)}`,
                        )}
                    />
                )}
                {reminders.length > 0 && areRemindersOff && (
                    <FieldNote
                        icon="bell-off-outline"
                        color="warningText"
                        text={t('tripDetail.remindersOff')}
                    />
                )}
            </View>
        </FormField>
    );
});

/** `reservation` must have no future reminder. */
function getNoReminderReason(reservation: Reservation): 'noOffsets' | 'noTime' | 'passed' {
    if (reservation.reminderOffsetsMin.length === 0) {
        return 'noOffsets';
    }
    return reservation.at || isPendingBooking(reservation) ? 'passed' : 'noTime';
}
