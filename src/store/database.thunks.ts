import type { ChangeSet } from '../domain/changeSet';
import { toInstant, type Instant } from '../domain/dates';
import { applyChanges } from '../reducer/actions';
import { migrateDatabase } from '../storage/migrations';
import { readRecords, writeChanges } from '../storage/records';
import type { AppThunk, RootState } from './store';

/** Runs after every earlier write, so `state` is never stale. `now` is for timestamps. */
export type ChangeBuilder = (state: RootState, now: Instant) => ChangeSet;

/** Writes and syncs stay disabled unless every record has been read. */
export function loadDatabase(): AppThunk {
    return (dispatch, _getState, context) =>
        context.databaseQueue.enqueue(async () => {
            const database = await context.services.openDatabase();
            await migrateDatabase(database);
            dispatch(applyChanges(await readRecords(database)));
            context.database = database;
        });
}

/** Writes one transaction and then updates the state. On rejection, neither has changed. */
export function storeChanges(buildChanges: ChangeBuilder): AppThunk<Promise<ChangeSet>> {
    return (dispatch, getState, context) =>
        context.databaseQueue.enqueue(async () => {
            if (!context.database) {
                throw new Error('storeChanges was dispatched before loadDatabase succeeded');
            }
            const changes = buildChanges(getState(), toInstant(context.services.clock.getNowMs()));
            await writeChanges(context.database, changes);
            dispatch(applyChanges(changes));
            return changes;
        });
}
