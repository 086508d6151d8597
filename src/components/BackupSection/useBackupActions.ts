import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '../../domain/backupError';
import { formatExportFailure, formatReadFailure } from '../../i18n/backupText';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { exportBackup, importBackup, pickBackup } from '../../store/backup.thunks';
import { useAppDispatch } from '../../store/hooks';
import type { ToastMessage } from '../Toast/Toast';

type BackupAction = 'export' | 'import';

interface BackupActions {
    runningAction: BackupAction | null;
    startExport(): void;
    startImport(): void;
}

/** Each action reports its result to the user, and is ignored while another one is running. */
export function useBackupActions(): BackupActions {
    const { t } = useTranslation();
    const { logError, system } = useServices();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const showToast = useShowToast();
    const [runningAction, setRunningAction] = useState<BackupAction | null>(null);
    // A second tap can arrive before `runningAction` has rendered.
    const isRunningRef = useRef(false);

    async function runExclusively(action: BackupAction, run: () => Promise<void>): Promise<void> {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setRunningAction(action);
        // The error of a previous attempt would otherwise remain on screen.
        showToast(null);
        await run();
        isRunningRef.current = false;
        setRunningAction(null);
    }

    function startExport(): void {
        void runExclusively('export', () => dispatch(exportBackup()).catch(reportExportFailure));
    }

    function startImport(): void {
        void runExclusively('import', importFile);
    }

    async function importFile(): Promise<void> {
        const backup = await dispatch(pickBackup()).catch(reportReadFailure);
        if (!backup) {
            return;
        }
        const report = await dispatch(importBackup(backup)).catch(reportMergeFailure);
        if (report) {
            system.playHaptic('success');
            navigation.navigate('ImportReport', { report });
        }
    }

    function reportExportFailure(error: unknown): void {
        const detail = formatExportFailure(error, t);
        reportFailure(error, { title: t('backup.exportFailed'), detail });
    }

    function reportReadFailure(error: unknown): void {
        reportFailure(error, {
            title: t('backup.readFailed'),
            detail: formatReadFailure(error, t),
            action: { label: t('backup.chooseAnother'), onPress: startImport },
        });
    }

    function reportMergeFailure(error: unknown): void {
        if (error instanceof BackupError) {
            reportReadFailure(error);
        } else {
            const detail = t('common.saveFailedDetail');
            reportFailure(error, { title: t('common.saveFailed'), detail });
        }
    }

    function reportFailure(error: unknown, message: Omit<ToastMessage, 'kind'>): void {
        logError(error);
        system.playHaptic('error');
        showToast({ kind: 'error', ...message });
    }

    return { runningAction, startExport, startImport };
}
