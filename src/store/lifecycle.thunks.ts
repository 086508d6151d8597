import { updateEnvironment } from '../reducer/environment.reducer';
import { NewerDatabaseError } from '../storage/migrations';
import { syncDevice } from './commit.thunks';
import { loadDatabase } from './database.thunks';
import { selectFormatter } from './locale.selectors';
import type { AppThunk } from './store';

/** Loads the stored records. A database that does not open is reported and never reset. */
export function startApp(): AppThunk {
    return async (dispatch, _getState, { services }) => {
        try {
            await dispatch(loadDatabase());
            dispatch(updateEnvironment({ databaseStatus: 'ready' }));
        } catch (error) {
            services.logError(error);
            const databaseStatus = error instanceof NewerDatabaseError ? 'newer_version' : 'failed';
            dispatch(updateEnvironment({ databaseStatus }));
        }
    };
}

/** Reads everything that can change while the app is closed or in the background. */
export function resumeApp(): AppThunk {
    return async (dispatch, _getState, { services }) => {
        dispatch(refreshDeviceSettings());
        await Promise.all([
            dispatch(refreshConnection()).catch(services.logError),
            dispatch(syncDevice('all')),
        ]);
    };
}

/** Advances `nowMs`. The time zone can change without a foreground event, so it is read too. */
export function refreshClock(): AppThunk {
    return async (dispatch, getState) => {
        const previousFormatter = selectFormatter(getState());
        dispatch(refreshDeviceSettings());
        if (selectFormatter(getState()) !== previousFormatter) {
            await dispatch(syncDevice('all'));
        }
    };
}

export function refreshDeviceSettings(): AppThunk<void> {
    return (dispatch, _getState, { services: { clock, device } }) => {
        dispatch(updateEnvironment({ ...device.getSettings(), nowMs: clock.getNowMs() }));
    };
}

/** Resolves to whether the device is online. */
export function refreshConnection(): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { services }) => {
        const isOnline = await services.network.isOnline();
        dispatch(updateEnvironment({ isOnline }));
        return isOnline;
    };
}
