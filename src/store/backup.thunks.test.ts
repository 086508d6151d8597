import { generateUserData } from '../../dev/generatedData';
import {
    BACKUP_V1_TEXT,
    buildBackupText,
    buildUserData,
    startBackupApp,
} from '../../test/support/backups';
import { buildReservation, buildTrip } from '../../test/support/builders';
import { MAX_BACKUP_BYTES } from '../domain/backup';
import { addTripToCalendar } from './calendar.thunks';

const LATER = '2027-02-01T00:00:00.000Z';
const fixture = JSON.parse(BACKUP_V1_TEXT);
const fixtureData = buildUserData(fixture);
const trip = buildTrip();

describe('export', () => {
    test('names the file by the date in the device time zone', async () => {
        const app = await startBackupApp({ now: '2027-03-13T02:00:00.000Z' });

        expect((await app.exportFile()).fileName).toBe('parkward-backup-2027-03-12.json');
    });

    test('writes every record, and neither settings nor calendar event ids', async () => {
        const app = await startBackupApp({
            records: { ...fixtureData, settings: { theme: 'dark' } },
        });
        await app.store.dispatch(addTripToCalendar(fixture.trips[0].id));

        expect(JSON.parse((await app.exportFile()).text)).toEqual(fixture);
    });

    test('shares no file that import would reject', async () => {
        const app = await startBackupApp({
            records: { trips: [{ ...trip, endDate: '2027-01-01' }] },
        });

        await expect(app.exportFile()).rejects.toMatchObject({ code: 'endBeforeStart' });
        expect(app.phone.files.sharedFiles).toEqual([]);
    });
});

describe('import', () => {
    test('stores every field of a version 1 file', async () => {
        // The trips have ended by then, so their booking windows are not recomputed.
        const app = await startBackupApp({ now: '2028-01-01T00:00:00.000Z' });

        await app.importFile(BACKUP_V1_TEXT);

        expect(await app.readUserData()).toEqual(fixtureData);
    });

    test('counts added, updated and unchanged records', async () => {
        const unchangedTrips = [buildTrip(), buildTrip(), buildTrip()];
        const app = await startBackupApp({
            records: { trips: [trip, ...unchangedTrips, buildTrip()] },
        });
        const trips = [{ ...trip, updatedAt: LATER }, ...unchangedTrips, buildTrip(), buildTrip()];

        const report = await app.importFile(buildBackupText({ trips }));

        expect(report?.trips).toEqual({ added: 2, updated: 1, unchanged: 3 });
    });

    test('keeps the local reservations of a trip that it updates', async () => {
        const reservations = [buildReservation(trip)];
        const app = await startBackupApp({ records: { trips: [trip], reservations } });

        await app.importFile(buildBackupText({ trips: [{ ...trip, updatedAt: LATER }] }));

        expect((await app.readUserData()).reservations).toEqual(reservations);
    });

    test('ignores settings in the file', async () => {
        const app = await startBackupApp();

        await app.importFile(buildBackupText({ settings: { adConsent: 'granted' } }));

        expect(app.store.getState().settings.adConsent).toBe('unknown');
    });

    test('resolves to null when the user cancels the picker', async () => {
        const app = await startBackupApp();

        expect(await app.importFile(null)).toBeNull();
    });

    test('rejects a file of more than 20 MB without reading it', async () => {
        const app = await startBackupApp();

        const result = app.importFile(new Uint8Array(MAX_BACKUP_BYTES + 1));

        await expect(result).rejects.toMatchObject({ code: 'tooLarge' });
        expect(app.phone.files.readCount).toBe(0);
    });

    test.each([0, 1, 2, 3, 4])(
        'changes nothing when the write at index %i fails',
        async (writeCount) => {
            const app = await startBackupApp();
            const previousState = app.store.getState();
            app.phone.storage.remainingWriteCount = writeCount;

            await expect(app.importFile(BACKUP_V1_TEXT)).rejects.toThrow('SQLITE_FULL');

            expect(await app.readUserData()).toEqual(buildUserData());
            expect(app.store.getState()).toBe(previousState);
        },
    );

    test('writes 200 trips and their records with one statement per table', async () => {
        const app = await startBackupApp({ notifications: 'granted' });
        app.phone.storage.statementCount = 0;

        await app.importFile(buildBackupText(generateUserData(200, 1)));

        expect(app.phone.storage.statementCount).toBe(5);
    });
});

describe('after an import', () => {
    const reservation = buildReservation(trip, {
        at: { dateTime: '2027-07-18T10:00', timeZone: 'America/Los_Angeles' },
        reminderOffsetsMin: [120],
    });
    const text = buildBackupText({ trips: [trip], reservations: [reservation] });

    test.each(['granted', 'grant'] as const)(
        'schedules its reminders when the permission scenario is %s',
        async (notifications) => {
            const app = await startBackupApp({ notifications });

            await app.importFile(text);

            expect(app.phone.reminders.pending).toMatchObject([
                { fireAt: new Date('2027-07-18T15:00:00.000Z') },
            ]);
        },
    );

    test('requests no permission when the file has no reminder', async () => {
        const app = await startBackupApp();

        await app.importFile(buildBackupText({ trips: [trip] }));

        expect(app.phone.reminders.permission.promptCount).toBe(0);
    });

    test('updates the calendar event of an edited trip', async () => {
        const app = await startBackupApp({ records: { trips: [trip] } });
        await app.store.dispatch(addTripToCalendar(trip.id));
        const trips = [{ ...trip, title: 'Renamed', updatedAt: LATER }];

        await app.importFile(buildBackupText({ trips }));

        expect(app.phone.calendar.listEvents()).toMatchObject([{ title: 'Renamed' }]);
    });
});

describe('a booking window that was computed for other trip dates', () => {
    const movedTrip = { ...trip, startDate: '2027-08-17', endDate: '2027-08-21', updatedAt: LATER };
    const booking = buildReservation(trip, {
        bookingRuleId: 'yose-half-dome',
        releaseId: 'daily-lottery',
        tripDayIndex: 0,
        opensOn: '2027-07-15',
    });
    const originalRecords = { trips: [trip], reservations: [booking] };

    test('moves when the file has the later trip', async () => {
        const app = await startBackupApp({ records: originalRecords });

        await app.importFile(buildBackupText({ trips: [movedTrip] }));

        expect((await app.readUserData()).reservations).toMatchObject([{ opensOn: '2027-08-15' }]);
    });

    test('moves when the device has the later trip', async () => {
        const app = await startBackupApp({ records: { trips: [movedTrip] } });

        await app.importFile(buildBackupText(originalRecords));

        expect((await app.readUserData()).reservations).toMatchObject([{ opensOn: '2027-08-15' }]);
    });
});
