import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from './ToastProvider';

/** Returns a function that shows the toast for a link whose scheme is not HTTPS. */
export function useBlockedLinkToast(): () => void {
    const { t } = useTranslation();
    const showToast = useShowToast();
    return useCallback(
        () =>
            showToast({
                kind: 'error',
                title: t('browser.blockedTitle'),
                detail: t('browser.blockedDetail'),
            }),
        [showToast, t],
    );
}
