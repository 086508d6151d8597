import type { Database } from './database';

/** The entry at index N migrates `user_version` N to N + 1. Never edit a released entry. */
export const MIGRATIONS = [
    `CREATE TABLE trips (
        id TEXT PRIMARY KEY NOT NULL,
        park_id TEXT NOT NULL,
        title TEXT NOT NULL,
        start_date TEXT NOT NULL,
        end_date TEXT NOT NULL,
        notes TEXT NOT NULL,
        party TEXT,
        is_visit_prompt_dismissed INTEGER NOT NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL
    );
    CREATE TABLE reservations (
        id TEXT PRIMARY KEY NOT NULL,
        trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
        type TEXT NOT NULL,
        name TEXT NOT NULL,
        confirmation TEXT NOT NULL,
        at TEXT,
        opens_at TEXT,
        reminder_offsets_min TEXT NOT NULL,
        notes TEXT NOT NULL,
        url TEXT,
        booking_rule_id TEXT,
        release_id TEXT,
        trip_day_index INTEGER,
        arrival_date TEXT,
        opens_on TEXT,
        closes_on TEXT,
        closes_at TEXT,
        is_estimate INTEGER NOT NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL
    );
    CREATE INDEX reservations_trip_id ON reservations (trip_id);
    CREATE TABLE visits (
        park_id TEXT PRIMARY KEY NOT NULL,
        visited_on TEXT,
        return_visit_dates TEXT NOT NULL,
        trip_id TEXT REFERENCES trips (id) ON DELETE SET NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL
    );
    CREATE TABLE plan_items (
        id TEXT PRIMARY KEY NOT NULL,
        trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
        day_index INTEGER NOT NULL,
        sort_index INTEGER NOT NULL,
        kind TEXT NOT NULL,
        catalog_id TEXT,
        name TEXT NOT NULL,
        start_time TEXT,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL
    );
    CREATE INDEX plan_items_trip_id ON plan_items (trip_id);
    CREATE TABLE packing_items (
        id TEXT PRIMARY KEY NOT NULL,
        trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
        suggestion_id TEXT,
        name TEXT NOT NULL,
        category TEXT NOT NULL,
        is_packed INTEGER NOT NULL,
        is_removed INTEGER NOT NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL
    );
    CREATE INDEX packing_items_trip_id ON packing_items (trip_id);
    -- No foreign key: a row remains after its trip until the device event is deleted.
    CREATE TABLE calendar_events (
        record_id TEXT PRIMARY KEY NOT NULL,
        trip_id TEXT NOT NULL,
        event_id TEXT,
        event TEXT NOT NULL,
        is_write_pending INTEGER NOT NULL
    );
    CREATE TABLE settings (
        name TEXT PRIMARY KEY NOT NULL,
        json_value TEXT NOT NULL
    );`,
];

export class NewerDatabaseError extends Error {}

/** Configures the connection and applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
    const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > MIGRATIONS.length) {
        throw new NewerDatabaseError(
            `user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
        );
    }

    // SQLite ignores both pragmas inside a transaction.
    await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;');
    for (const [index, sql] of MIGRATIONS.entries()) {
        if (index >= storedVersion) {
            await database.withTransactionAsync(() =>
                database.execAsync(`${sql} PRAGMA user_version = ${index + 1};`),
            );
        }
    }
}
