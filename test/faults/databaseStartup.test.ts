import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Database } from '../../src/storage/database';
import { MIGRATIONS } from '../../src/storage/migrations';
import { startApp } from '../../src/store/lifecycle.thunks';
import { updateSettings } from '../../src/store/settings.thunks';
import { openTestDatabase } from '../support/database';
import { createPhone } from '../support/phone';
import { startStore } from '../support/startStore';
import {
    listReminderTitles,
    startTripScenario,
    trip,
    TRIP_SCENARIO,
} from '../support/tripScenario';

async function listTableNames(database: Database) {
    const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name";
    return (await database.getAllAsync<{ name: string }>(sql, [])).map(({ name }) => name);
}

describe('a database that does not open', () => {
    async function startWithFailure() {
        const { phone } = await startTripScenario();
        phone.storage.shouldFailToOpen = true;
        return { phone, store: await startStore(phone) };
    }

    test('is reported as failed', async () => {
        const { store } = await startWithFailure();

        expect(store.getState().environment.databaseStatus).toBe('failed');
    });

    test('cancels no reminder', async () => {
        const { phone } = await startWithFailure();

        expect(listReminderTitles(phone)).toEqual(['Cabin', 'Tram tour']);
    });

    test('loads its records when a retry succeeds', async () => {
        const { phone, store } = await startWithFailure();
        phone.storage.shouldFailToOpen = false;

        await store.dispatch(startApp());

        expect(store.getState().trips).toEqual({ [trip.id]: trip });
    });
});

test('a corrupt database file is reported and left unchanged', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'parkward-'));
    const filePath = path.join(directory, 'parkward.db');
    const content = 'This is not a SQLite header. '.repeat(200);
    writeFileSync(filePath, content);
    const database = openTestDatabase(filePath);
    const phone = await createPhone({ services: { openDatabase: async () => database } });

    const store = await startStore(phone);
    database.close();
    const finalContent = readFileSync(filePath, 'utf8');
    rmSync(directory, { recursive: true });

    expect(store.getState().environment.databaseStatus).toBe('failed');
    expect(finalContent).toBe(content);
});

test('a migration that fails at its last statement is reported and rolled back', async () => {
    const phone = await createPhone();
    await phone.database.execAsync('CREATE TABLE settings (conflicting_column TEXT)');

    const store = await startStore(phone);

    expect(store.getState().environment.databaseStatus).toBe('failed');
    expect(await listTableNames(phone.database)).toEqual(['settings']);
});

describe('a database from a newer version', () => {
    const NEWER_VERSION = MIGRATIONS.length + 1;

    async function startWithNewerDatabase() {
        const phone = await createPhone(TRIP_SCENARIO);
        await phone.database.execAsync(`PRAGMA user_version = ${NEWER_VERSION}`);
        return { phone, store: await startStore(phone) };
    }

    test('is reported as newer', async () => {
        const { store } = await startWithNewerDatabase();

        expect(store.getState().environment.databaseStatus).toBe('newer_version');
    });

    test('keeps its version and its records', async () => {
        const { phone } = await startWithNewerDatabase();

        expect(await phone.readRecords()).toMatchObject(TRIP_SCENARIO.records);
        expect(await phone.database.getAllAsync('PRAGMA user_version', [])).toEqual([
            { user_version: NEWER_VERSION },
        ]);
    });

    test('accepts no write', async () => {
        const { store } = await startWithNewerDatabase();

        await expect(store.dispatch(updateSettings({ theme: 'dark' }))).rejects.toThrow(
            'before loadDatabase succeeded',
        );
    });
});

describe.each(MIGRATIONS.map((_, index) => index + 1))('the version %d fixture', (version) => {
    const readFixture = (extension: string) =>
        readFileSync(path.join(__dirname, `../fixtures/database-v${version}.${extension}`), 'utf8');

    async function createFixturePhone() {
        const phone = await createPhone();
        await phone.database.execAsync(readFixture('sql'));
        return phone;
    }

    test('has a value in every column of every table', async () => {
        const { database } = await createFixturePhone();

        expect.hasAssertions();
        for (const table of await listTableNames(database)) {
            const [row] = await database.getAllAsync<object>(`SELECT * FROM ${table}`, []);
            expect(Object.values(row!)).not.toContain(null);
        }
    });

    test('opens with every record and field', async () => {
        const phone = await createFixturePhone();

        const store = await startStore(phone);

        expect(store.getState().environment.databaseStatus).toBe('ready');
        expect(await phone.readRecords()).toEqual(JSON.parse(readFixture('expected.json')));
    });
});
