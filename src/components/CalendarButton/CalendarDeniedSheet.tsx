import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { PermissionSheet } from '../PermissionSheet/PermissionSheet';

interface CalendarDeniedSheetProps {
    /** Whether the system prompt can still be shown. */
    canRequestAgain: boolean;
    onRequestAgain(): void;
    onClose(): void;
}

export function CalendarDeniedSheet({
    canRequestAgain,
    onRequestAgain,
    onClose,
}: CalendarDeniedSheetProps): ReactNode {
    const { t } = useTranslation();
    const { system } = useServices();
    const { reportFailure } = useSystemActions();

    function requestAccess(): void {
        onClose();
        if (canRequestAgain) {
            onRequestAgain();
        } else {
            system.openSettings().catch(reportFailure);
        }
    }

    return (
        <PermissionSheet
            icon="calendar-lock-outline"
            title={t('tripCalendar.deniedTitle')}
            message={t('tripCalendar.deniedMessage')}
            requestLabel={canRequestAgain ? t('common.tryAgain') : t('common.openSystemSettings')}
            onRequest={requestAccess}
            onClose={onClose}
        />
    );
}
