import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../src/storage/database';
import { migrateDatabase, MIGRATIONS } from '../src/storage/migrations';
import { writeChanges } from '../src/storage/records';
import { generateUserData } from './generatedData';
import type { PreviewOptions } from './previewOptions';
import { createSampleData } from './sampleData';

const TRIP_COUNTS = { usual: 20, large: 200 };

/** Only the `empty` scenario persists across reloads. */
export async function openPreviewDatabase({
    scenario,
    storage,
    seed,
}: PreviewOptions): Promise<Database> {
    if (scenario === 'empty' && storage !== 'newer') {
        return openDatabaseAsync('parkward-preview.db');
    }
    const database = await openDatabaseAsync(':memory:');
    await migrateDatabase(database);
    if (scenario !== 'empty') {
        const data =
            scenario === 'sample'
                ? createSampleData()
                : generateUserData(TRIP_COUNTS[scenario], seed);
        await writeChanges(database, data);
    }
    if (storage === 'newer') {
        await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    }
    return database;
}
