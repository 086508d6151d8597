import { syncCalendar } from './calendar.thunks';
import { storeChanges, type ChangeBuilder } from './database.thunks';
import { syncReminders, type SyncScope } from './reminders.thunks';
import type { AppThunk } from './store';

/**
 * The write path of every user action. Resolves when the transaction has committed; reminders and
 * calendar events follow in the background.
 */
export function commitChanges(buildChanges: ChangeBuilder): AppThunk {
    return async (dispatch) => {
        const changes = await dispatch(storeChanges(buildChanges));
        const { settings, trips, reservations, deletedTripIds, deletedReservationIds } = changes;
        if (settings?.language) {
            void dispatch(syncDevice('all'));
        } else if (trips || reservations || deletedTripIds || deletedReservationIds) {
            void dispatch(syncDevice('changed'));
        }
    };
}

/** Never rejects: both syncs are idempotent, so the next one repairs a failure. */
export function syncDevice(scope: SyncScope): AppThunk {
    return async (dispatch, _getState, { services }) => {
        await dispatch(syncReminders(scope)).catch(services.logError);
        await dispatch(syncCalendar()).catch(services.logError);
    };
}
