import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShouldRequestExactAlarms } from '../../store/reminders.selectors';
import { updateSettings } from '../../store/settings.thunks';
import { PermissionSheet } from '../PermissionSheet/PermissionSheet';

/** Asks once for Android's exact alarm permission, whose status the app cannot read. */
export function ExactAlarmPrompt(): ReactNode {
    const { t } = useTranslation();
    const { reminders, logError } = useServices();
    const { reportFailure } = useSystemActions();
    const dispatch = useAppDispatch();
    const shouldRequest = useAppSelector(
        (state) =>
            reminders.openExactAlarmSettings !== null && selectShouldRequestExactAlarms(state),
    );
    // Closes the sheet even when the setting cannot be stored.
    const [isAnswered, setIsAnswered] = useState(false);

    function closeSheet(): void {
        setIsAnswered(true);
        dispatch(updateSettings({ hasRequestedExactAlarms: true })).catch(logError);
    }

    function openSettings(): void {
        closeSheet();
        reminders.openExactAlarmSettings?.().catch(reportFailure);
    }

    if (!shouldRequest || isAnswered) {
        return null;
    }
    return (
        <PermissionSheet
            icon="alarm-check"
            title={t('exactAlarmPrompt.title')}
            message={t('exactAlarmPrompt.message')}
            requestLabel={t('common.openSystemSettings')}
            onRequest={openSettings}
            onClose={closeSheet}
        />
    );
}
