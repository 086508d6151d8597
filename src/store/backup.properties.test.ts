import fc from 'fast-check';
import { userDataArbitrary } from '../../test/support/backupArbitraries';
import {
    BACKUP_V1_TEXT,
    buildBackupText,
    buildUserData,
    PARK_IDS,
    startBackupApp,
} from '../../test/support/backups';
import { parseBackup } from '../domain/backup';
import { BackupError } from '../domain/backupError';
import type { UserData } from '../domain/changeSet';
import { listVisitDates } from '../domain/visitDates';

fc.configureGlobal({ seed: 20_270_312, numRuns: 150 });

const SCALAR_VALUE_PATTERN = /(?<=": )("(\\.|[^"\\])*"|[\w.]+)/g;

/** The fixture with a range of characters replaced. */
const splicedText = fc
    .tuple(fc.nat(BACKUP_V1_TEXT.length), fc.nat(400), fc.string({ maxLength: 3 }))
    .map(([index, length, insertion]) => spliceFixture(index, length, insertion));

/** The fixture with the value of one field replaced by any JSON value. */
const editedText = fc
    .tuple(fc.constantFrom(...BACKUP_V1_TEXT.matchAll(SCALAR_VALUE_PATTERN)), fc.json())
    .map(([match, json]) => spliceFixture(match.index, match[0].length, json));

/** Its visits are separate records, not edits of the visits of `userDataArbitrary`. */
const otherDeviceData = userDataArbitrary.map((userData) => ({
    ...userData,
    visits: userData.visits.map((visit) => ({ ...visit, createdAt: '2020-01-01T00:00:00.000Z' })),
}));

function spliceFixture(index: number, length: number, insertion: string) {
    return BACKUP_V1_TEXT.slice(0, index) + insertion + BACKUP_V1_TEXT.slice(index + length);
}

/** Returns one string for each record and for each visit date. */
function listKeys({ trips, reservations, planItems, packingItems, visits }: UserData) {
    return [
        ...[...trips, ...reservations, ...planItems].map(({ id }) => id),
        ...packingItems.map(({ id, tripId, suggestionId }) => tripId + (suggestionId ?? id)),
        ...visits.map(({ parkId }) => parkId),
        ...visits.flatMap((visit) =>
            listVisitDates(visit).flatMap((date) => (date ? [visit.parkId + date] : [])),
        ),
    ];
}

test('an export imported on a new phone restores every record', async () => {
    await fc.assert(
        fc.asyncProperty(userDataArbitrary, async (records) => {
            const oldApp = await startBackupApp({ records });
            const newApp = await startBackupApp();

            await newApp.importFile((await oldApp.exportFile()).text);

            expect(await newApp.readUserData()).toEqual(records);
        }),
    );
});

test('a second import of the same file writes nothing', async () => {
    await fc.assert(
        fc.asyncProperty(userDataArbitrary, userDataArbitrary, async (records, imported) => {
            const app = await startBackupApp({ records });
            await app.importFile(buildBackupText(imported));
            app.phone.clock.advanceTo('2027-03-13T18:00:00.000Z');
            app.phone.storage.statementCount = 0;

            await app.importFile(buildBackupText(imported));

            expect(app.phone.storage.statementCount).toBe(0);
        }),
    );
});

test('an import keeps each record and visit date of both sides', async () => {
    await fc.assert(
        fc.asyncProperty(userDataArbitrary, otherDeviceData, async (records, imported) => {
            const app = await startBackupApp({ records });

            await app.importFile(buildBackupText(imported));

            expect(new Set(listKeys(await app.readUserData()))).toEqual(
                new Set([...listKeys(records), ...listKeys(imported)]),
            );
        }),
    );
});

test('the import of a mutated file is atomic', async () => {
    await fc.assert(
        fc.asyncProperty(fc.oneof(splicedText, editedText), async (text) => {
            const app = await startBackupApp();

            const result = await app.importFile(text).catch((error: unknown) => error);

            const expected =
                result instanceof BackupError ? buildUserData() : parseBackup(text, PARK_IDS);
            expect(listKeys(await app.readUserData())).toEqual(listKeys(expected));
        }),
        { numRuns: 500 },
    );
});
