import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Database } from '../../src/storage/database';
import { addTripToCalendar } from '../../src/store/calendar.thunks';
import type { AppStore } from '../../src/store/store';
import { createPhone } from '../support/phone';
import { flushPromises, startStore } from '../support/startStore';
import { trip, TRIP_SCENARIO } from '../support/tripScenario';
import { INITIAL_RECORDS, WRITE_ACTIONS } from './writeActions';

/** Records each statement, including BEGIN and COMMIT, and fails the one at `failingIndex`. */
function createFailingDatabase(connection: Database) {
    const fault = { statements: [] as string[], failingIndex: -1 };

    async function runStatement<Result>(sql: string, execute: () => Promise<Result>) {
        fault.statements.push(sql);
        if (fault.statements.length - 1 === fault.failingIndex) {
            throw new Error(`SQLITE_IOERR: injected at failingIndex ${fault.failingIndex}`);
        }
        return execute();
    }

    const database: Database = {
        ...connection,
        execAsync: (sql) => runStatement(sql, () => connection.execAsync(sql)),
        runAsync: (sql, values) => runStatement(sql, () => connection.runAsync(sql, values)),
        // As in expo-sqlite, a ROLLBACK also follows a failed BEGIN.
        withTransactionAsync: (task) =>
            database
                .execAsync('BEGIN')
                .then(task)
                .then(() => database.execAsync('COMMIT'))
                .catch(async (error) => {
                    await database.execAsync('ROLLBACK');
                    throw error;
                }),
    };
    return { database, fault };
}

async function startWithFailureAt(failingIndex: number) {
    const phone = await createPhone({ ...TRIP_SCENARIO, records: INITIAL_RECORDS });
    const { database, fault } = createFailingDatabase(phone.database);
    phone.services.openDatabase = async () => database;
    phone.services.createUuid = () => '00000000-0000-4000-8000-000000000001';
    const store = await startStore(phone);
    await store.dispatch(addTripToCalendar(trip.id));
    Object.assign(fault, { statements: [], failingIndex });

    async function takeSnapshot() {
        await flushPromises();
        return {
            state: store.getState(),
            records: await phone.readRecords(),
            reminders: phone.reminders.pending,
            events: phone.calendar.listEvents(),
        };
    }
    return { phone, store, fault, takeSnapshot };
}

describe.each(Object.entries(WRITE_ACTIONS))('%s', (_name, action) => {
    const runAction = (store: AppStore) => store.dispatch(action);

    async function runWithoutFailure() {
        const { phone, store, fault, takeSnapshot } = await startWithFailureAt(-1);
        const before = await takeSnapshot();
        await runAction(store);
        const after = await takeSnapshot();
        expect(after.records).not.toEqual(before.records);
        return { phone, before, after, commitIndex: fault.statements.indexOf('COMMIT') };
    }

    test('rejects and changes nothing when any statement fails', async () => {
        const { before, commitIndex } = await runWithoutFailure();

        for (let index = 0; index <= commitIndex; index += 1) {
            const { store, takeSnapshot } = await startWithFailureAt(index);

            await expect(runAction(store)).rejects.toThrow(/injected|no transaction is active/);

            expect({ index, ...(await takeSnapshot()) }).toEqual({ index, ...before });
        }
    });

    test('has its usual result when it is retried after a failed commit', async () => {
        const { after, commitIndex } = await runWithoutFailure();
        const { store, takeSnapshot } = await startWithFailureAt(commitIndex);
        await expect(runAction(store)).rejects.toThrow('injected');

        await runAction(store);

        expect(await takeSnapshot()).toEqual(after);
    });

    test('leaves the state that a restart loads', async () => {
        const { phone, after } = await runWithoutFailure();

        expect((await startStore(phone)).getState()).toEqual(after.state);
    });
});

test('WRITE_ACTIONS has an entry for every write thunk', () => {
    const directory = path.join(__dirname, '../../src/store');
    // The write path itself and the syncs have their own fault tests.
    const infrastructurePattern =
        /^(calendar|commit|database|lifecycle|reminderPermission|reminders|reminderTaps)\./;
    const readOnlyNames = ['exportBackup', 'pickBackup', 'prepareSearchIndex'];

    const thunkNames = readdirSync(directory)
        .filter((name) => name.endsWith('.thunks.ts') && !infrastructurePattern.test(name))
        .flatMap((name) => Object.keys(jest.requireActual(path.join(directory, name))));

    expect([...Object.keys(WRITE_ACTIONS), ...readOnlyNames].sort()).toEqual(thunkNames.sort());
});
