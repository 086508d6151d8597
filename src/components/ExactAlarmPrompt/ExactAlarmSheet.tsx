import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { EmptyState } from '../EmptyState/EmptyState';
import { Sheet } from '../Sheet/Sheet';

interface ExactAlarmSheetProps {
    onOpenSettings(): void;
    onClose(): void;
}

export function ExactAlarmSheet({ onOpenSettings, onClose }: ExactAlarmSheetProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button variant="muted" label={t('common.notNow')} onPress={onClose} />
                    <Button label={t('common.openSystemSettings')} onPress={onOpenSettings} />
                </ButtonRow>
            }
        >
            <EmptyState
                icon="alarm-check"
                title={t('exactAlarmPrompt.title')}
                message={t('exactAlarmPrompt.message')}
            />
        </Sheet>
    );
}
