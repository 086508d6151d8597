import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/store';
import { useServices } from './ServicesProvider';
import { useShowToast } from './ToastProvider';

/** Returns a function that dispatches a write, reports a failure and resolves to its success. */
export function useSave(): (write: AppThunk<Promise<unknown>>) => Promise<boolean> {
    const { t } = useTranslation();
    const { logError, system } = useServices();
    const dispatch = useAppDispatch();
    const showToast = useShowToast();

    return useCallback(
        async (write) => {
            try {
                await dispatch(write);
                return true;
            } catch (error) {
                logError(error);
                system.playHaptic('error');
                showToast({
                    kind: 'error',
                    title: t('common.saveFailed'),
                    detail: t('common.saveFailedDetail'),
                });
                return false;
            }
        },
        [dispatch, logError, showToast, system, t],
    );
}
