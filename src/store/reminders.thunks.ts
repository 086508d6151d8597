import { shallowEqual } from 'react-redux';
import { findRelease } from '../catalog/reservationRules';
import {
    getReservationId,
    isAwaitingDelivery,
    planReminders,
    type PlannedReminder,
} from '../domain/reminders';
import type { Reservation } from '../domain/reservation';
import { formatReminderText } from '../i18n/reminderText';
import { updateEnvironment } from '../reducer/environment.reducer';
import { selectFormatter, selectI18n, selectTimeZone } from './locale.selectors';
import { requireTrip } from './records.selectors';
import type { AppThunk, RootState, ThunkContext } from './store';

/** `all` also schedules unchanged reminders, as Android can delete alarms without notice. */
export type SyncScope = 'all' | 'changed';

/** The inputs that determine a scheduled reminder's trigger and text. */
export interface ScheduledReminder {
    reservation: Reservation;
    tripTitle: string;
}

/** Makes the device's pending reminders equal to the earliest planned ones. */
export function syncReminders(scope: SyncScope): AppThunk {
    return (dispatch, getState, context) =>
        context.syncQueue.enqueue(async () => {
            // Without the stored records, every pending reminder would appear obsolete.
            if (!context.database) {
                return;
            }
            const { reminders, clock, logError } = context.services;
            if (scope === 'all') {
                context.scheduledReminders.clear();
                await dispatch(configureChannel());
            }
            const reminderPermission = await reminders.permissionStatus();
            dispatch(updateEnvironment({ reminderPermission }));

            const state = getState();
            const plannedReminders = planReminders(
                Object.values(state.reservations),
                clock.getNowMs(),
                selectTimeZone(state),
                reminders.maxPendingCount,
            );

            await cancelObsoleteReminders(plannedReminders, state, context);
            if (reminderPermission === 'granted') {
                for (const reminder of plannedReminders) {
                    await scheduleReminder(reminder, state, context).catch(logError);
                }
            }
        });
}

/** Never rejects: without the channel, Android delivers reminders on a generic one. */
export function configureChannel(): AppThunk {
    return (_dispatch, getState, { services: { reminders, logError } }) => {
        const name = selectI18n(getState()).t('reminders.channelName');
        return reminders.configureChannel(name).catch(logError);
    };
}

async function cancelObsoleteReminders(
    plannedReminders: PlannedReminder[],
    state: RootState,
    { services: { reminders, clock, logError }, scheduledReminders }: ThunkContext,
): Promise<void> {
    const plannedIds = new Set(plannedReminders.map(({ id }) => id));
    const unplannedIds = (await reminders.getPendingIds()).filter((id) => !plannedIds.has(id));
    const timeZone = selectTimeZone(state);
    for (const id of unplannedIds) {
        const reservation = state.reservations[getReservationId(id)];
        if (!reservation || !isAwaitingDelivery(id, reservation, clock.getNowMs(), timeZone)) {
            scheduledReminders.delete(id);
            await reminders.cancel(id).catch(logError);
        }
    }
}

async function scheduleReminder(
    reminder: PlannedReminder,
    state: RootState,
    { services, scheduledReminders }: ThunkContext,
): Promise<void> {
    const { id, reservation, fireAtMs } = reminder;
    const inputs = { reservation, tripTitle: requireTrip(state, reservation.tripId).title };
    if (shallowEqual(scheduledReminders.get(id), inputs)) {
        return;
    }
    const textContext = {
        tripTitle: inputs.tripTitle,
        deviceTimeZone: selectTimeZone(state),
        isUsualHour: findRelease(reservation)?.timeBasis === 'platform_default',
    };
    const { title, body } = formatReminderText(reminder, textContext, selectFormatter(state));
    if ((await services.reminders.schedule(id, new Date(fireAtMs), title, body)) === 'scheduled') {
        scheduledReminders.set(id, inputs);
    }
}
