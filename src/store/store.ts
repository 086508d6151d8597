import {
    combineReducers,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import { reduceCalendarLinks } from '../reducer/calendarLinks.reducer';
import { reduceEnvironment } from '../reducer/environment.reducer';
import { reduceSettings } from '../reducer/settings.reducer';
import {
    reducePackingItems,
    reducePlanItems,
    reduceReservations,
    reduceTrips,
} from '../reducer/trips.reducer';
import { reduceVisits } from '../reducer/visits.reducer';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import { refreshDeviceSettings } from './lifecycle.thunks';
import type { ScheduledReminder } from './reminders.thunks';
import { createTaskQueue, type TaskQueue } from './taskQueue';

const rootReducer = combineReducers({
    trips: reduceTrips,
    reservations: reduceReservations,
    planItems: reducePlanItems,
    packingItems: reducePackingItems,
    visits: reduceVisits,
    calendarLinks: reduceCalendarLinks,
    settings: reduceSettings,
    environment: reduceEnvironment,
});

export interface ThunkContext {
    services: Services;
    database: Database | null;
    /** Transactions share one connection, so all database access is serialized. */
    databaseQueue: TaskQueue;
    /** Serializes reminder and calendar syncs. */
    syncQueue: TaskQueue;
    /** The reminders that this process has scheduled, by id. */
    scheduledReminders: Map<string, ScheduledReminder>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
    Result,
    RootState,
    ThunkContext,
    UnknownAction
>;

export function createAppStore(services: Services): AppStore {
    const context: ThunkContext = {
        services,
        database: null,
        databaseQueue: createTaskQueue(),
        syncQueue: createTaskQueue(),
        scheduledReminders: new Map(),
    };
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: context },
                // Both development checks traverse every record on every action.
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
    store.dispatch(refreshDeviceSettings());
    return store;
}
