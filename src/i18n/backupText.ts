import type { TFunction } from 'i18next';
import { MAX_BACKUP_MB } from '../domain/backup';
import { BackupError } from '../domain/backupError';

/** Any `error` other than a `BackupError` comes from the file picker or the file system. */
export function formatReadFailure(error: unknown, t: TFunction): string {
    if (!(error instanceof BackupError)) {
        return joinLines(t('backup.causes.unreadable'), t('backup.nothingChanged'));
    }
    return joinLines(
        t(`backup.causes.${error.code}`, { limit: MAX_BACKUP_MB }),
        formatRecordHint(error, t),
        t('backup.nothingChanged'),
    );
}

export function formatExportFailure(error: unknown, t: TFunction): string {
    if (!(error instanceof BackupError)) {
        return t('backup.exportFailedDetail');
    }
    if (error.code === 'tooLarge') {
        return t('backup.exportTooLarge', { limit: MAX_BACKUP_MB });
    }
    return joinLines(t('backup.exportInvalid'), formatRecordHint(error, t));
}

function formatRecordHint({ recordName }: BackupError, t: TFunction): string | null {
    return recordName ? t('backup.checkEntry', { name: recordName }) : null;
}

function joinLines(...lines: (string | null)[]): string {
    return lines.filter(Boolean).join('\n');
}
