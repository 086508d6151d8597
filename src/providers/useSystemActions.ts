import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './ServicesProvider';
import { useShowToast } from './ToastProvider';

/** Each action shows a toast when it fails. */
interface SystemActions {
    copyText(text: string): void;
    openUrl(url: string): void;
    /** Reports any other failed device call. */
    reportFailure(error: unknown): void;
}

export function useSystemActions(): SystemActions {
    const { t } = useTranslation();
    const { logError, system } = useServices();
    const showToast = useShowToast();

    return useMemo(() => {
        function reportFailure(error: unknown): void {
            logError(error);
            showToast({ kind: 'error', title: t('common.actionFailed') });
        }
        function reportCopySuccess(): void {
            system.playHaptic('impact');
            showToast({ kind: 'success', title: t('common.copied') });
        }
        return {
            reportFailure,
            copyText: (text) => void system.copyText(text).then(reportCopySuccess, reportFailure),
            openUrl: (url) => void system.openUrl(url).catch(reportFailure),
        };
    }, [logError, showToast, system, t]);
}
