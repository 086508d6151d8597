import type { PermissionStatus } from '../domain/permission';
import { hasFutureReminder } from '../domain/reminders';
import type { Reservation } from '../domain/reservation';
import { updateEnvironment } from '../reducer/environment.reducer';
import { storeChanges } from './database.thunks';
import { configureChannel, syncReminders } from './reminders.thunks';
import type { AppThunk } from './store';

/** Shows the system prompt if the system still allows it, and resolves to the new status. */
export function requestReminderPermission(): AppThunk<Promise<PermissionStatus>> {
    return async (dispatch, _getState, { services: { reminders, logError } }) => {
        await dispatch(configureChannel());
        const reminderPermission = await reminders.requestPermission();
        dispatch(updateEnvironment({ reminderPermission }));
        const settings = { hasRequestedNotifications: true };
        await dispatch(storeChanges(() => ({ settings }))).catch(logError);
        await dispatch(syncReminders('all')).catch(logError);
        return reminderPermission;
    };
}

/** Requests permission the first time that saved `reservations` need a reminder. Never rejects. */
export function requestReminderPermissionOnce(reservations: Reservation[]): AppThunk {
    return async (dispatch, getState, { services }) => {
        const { environment, settings } = getState();
        if (settings.hasRequestedNotifications || environment.reminderPermission === 'granted') {
            return;
        }
        const nowMs = services.clock.getNowMs();
        if (hasFutureReminder(reservations, nowMs, environment.timeZone)) {
            await dispatch(requestReminderPermission()).catch(services.logError);
        }
    };
}

/** Shows the system prompt, or the system settings when the prompt is no longer available. */
export function enableReminders(): AppThunk {
    return async (dispatch, _getState, { services }) => {
        if ((await services.reminders.permissionStatus()) === 'denied') {
            await services.system.openSettings();
        } else {
            await dispatch(requestReminderPermission());
        }
    };
}
