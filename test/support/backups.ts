import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PARKS } from '../../src/catalog/parks';
import type { UserData } from '../../src/domain/changeSet';
import { exportBackup, importBackup, pickBackup } from '../../src/store/backup.thunks';
import { createPhone, type PhoneOptions } from './phone';
import { flushPromises, startStore } from './startStore';

export const PARK_IDS = PARKS.map(({ id }) => id);

/** A file of format version 1 with a value in every field. Every later release must import it. */
export const BACKUP_V1_TEXT = readFileSync(
    path.join(__dirname, '../fixtures/backup-v1.json'),
    'utf8',
);

/** Returns the five record arrays of `records`. An absent array is empty. */
export function buildUserData(records: Partial<UserData> = {}): UserData {
    const {
        trips = [],
        reservations = [],
        visits = [],
        planItems = [],
        packingItems = [],
    } = records;
    return { trips, reservations, visits, planItems, packingItems };
}

/** `fields` are not validated, so a test can build an invalid file. */
export function buildBackupText(fields: object = {}): string {
    return JSON.stringify({ format: 'parkward-backup', version: 1, ...buildUserData(), ...fields });
}

/** Starts an app process without screens, and returns its phone and its backup actions. */
export async function startBackupApp(options: PhoneOptions = {}) {
    const phone = await createPhone(options);
    const store = await startStore(phone);
    return {
        phone,
        store,
        readUserData: async () => buildUserData(await phone.readRecords()),
        async exportFile() {
            await store.dispatch(exportBackup());
            return phone.files.sharedFiles.at(-1)!;
        },
        async importFile(content: string | Uint8Array | null) {
            phone.files.pickedContent = content;
            const backup = await store.dispatch(pickBackup());
            const report = backup && (await store.dispatch(importBackup(backup)));
            await flushPromises();
            return report;
        },
    };
}
