import { getReservationId } from '../domain/reminders';
import type { Reservation } from '../domain/reservation';
import type { ReminderTap } from '../services/reminders.service';
import { storeChanges } from './database.thunks';
import type { AppThunk } from './store';

const MAX_HANDLED_TAP_COUNT = 20;

type TapResult =
    | { status: 'found'; reservation: Reservation }
    | { status: 'deleted' }
    | { status: 'already_handled' };

/** Records the tap as handled and returns the reservation that it refers to. */
export function resolveReminderTap({ reminderId, tapId }: ReminderTap): AppThunk<TapResult> {
    return (dispatch, getState, { services }) => {
        const { reservations, settings } = getState();
        if (settings.handledReminderTapIds.includes(tapId)) {
            return { status: 'already_handled' };
        }
        // The trip opens even when this write fails.
        dispatch(storeHandledTapId(tapId)).catch(services.logError);
        const reservation = reservations[getReservationId(reminderId)];
        return reservation ? { status: 'found', reservation } : { status: 'deleted' };
    };
}

function storeHandledTapId(tapId: string): AppThunk<Promise<unknown>> {
    return storeChanges(({ settings }) => {
        const tapIds = [...settings.handledReminderTapIds, tapId];
        return { settings: { handledReminderTapIds: tapIds.slice(-MAX_HANDLED_TAP_COUNT) } };
    });
}
