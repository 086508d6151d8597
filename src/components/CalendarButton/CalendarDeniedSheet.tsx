import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { EmptyState } from '../EmptyState/EmptyState';
import { Sheet } from '../Sheet/Sheet';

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
        <Sheet
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button variant="muted" label={t('common.notNow')} onPress={onClose} />
                    <Button
                        label={
                            canRequestAgain ? t('common.tryAgain') : t('common.openSystemSettings')
                        }
                        onPress={requestAccess}
                    />
                </ButtonRow>
            }
        >
            <EmptyState
                icon="calendar-lock-outline"
                title={t('tripCalendar.deniedTitle')}
                message={t('tripCalendar.deniedMessage')}
            />
        </Sheet>
    );
}
