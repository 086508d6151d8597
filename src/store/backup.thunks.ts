import { getPark, PARKS } from '../catalog/parks';
import { assertBackupSize, decodeBackup, parseBackup, serializeBackup } from '../domain/backup';
import { mergeUserData } from '../domain/backupMerge';
import type { UserData } from '../domain/changeSet';
import { toInstant } from '../domain/dates';
import { createImportReport, findChangedRecords, type ImportReport } from '../domain/importReport';
import { refreshComputedBookings } from './bookings.thunks';
import { syncDevice } from './commit.thunks';
import { storeChanges } from './database.thunks';
import { selectToday } from './locale.selectors';
import { requestReminderPermissionOnce } from './reminderPermission.thunks';
import type { AppThunk, RootState } from './store';

/** Opens the share sheet. Rejects with a `BackupError` if the file could not be imported again. */
export function exportBackup(): AppThunk {
    return async (_dispatch, getState, { services: { clock, files } }) => {
        const state = getState();
        const exportedAt = toInstant(clock.getNowMs());
        const text = serializeBackup(selectUserData(state), exportedAt, listParkIds());
        await files.shareJsonFile(`parkward-backup-${selectToday(state)}.json`, text);
    };
}

/** Resolves to the validated records of the file that the user picks, or `null` on cancel. */
export function pickBackup(): AppThunk<Promise<UserData | null>> {
    return async (_dispatch, _getState, { services }) => {
        const file = await services.files.pickFile();
        if (!file) {
            return null;
        }
        assertBackupSize(file.sizeBytes);
        return parseBackup(decodeBackup(await file.readBytes()), listParkIds());
    };
}

/** Merges `backup` in one transaction. Reminders and calendar events follow in the background. */
export function importBackup(backup: UserData): AppThunk<Promise<ImportReport>> {
    return async (dispatch, _getState, { services }) => {
        let report!: ImportReport;
        const { reservations = [] } = await dispatch(
            storeChanges((state, now) => {
                const local = selectUserData(state);
                const merged = mergeUserData(local, backup, { now, getPark });
                report = createImportReport(local, backup, merged);
                return findChangedRecords(local, merged);
            }),
        );
        // A trip's dates and its booking windows can now come from different devices.
        await dispatch(refreshComputedBookings()).catch(services.logError);
        void dispatch(syncDevice('all'));
        void dispatch(requestReminderPermissionOnce(reservations));
        return report;
    };
}

function selectUserData(state: RootState): UserData {
    return {
        trips: Object.values(state.trips),
        reservations: Object.values(state.reservations),
        visits: Object.values(state.visits),
        planItems: Object.values(state.planItems),
        packingItems: Object.values(state.packingItems),
    };
}

function listParkIds(): string[] {
    return PARKS.map(({ id }) => id);
}
