import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { EmptyState } from '../EmptyState/EmptyState';
import type { IconName } from '../Icon/Icon';
import { Sheet } from '../Sheet/Sheet';

interface PermissionSheetProps {
    icon: IconName;
    title: string;
    message: string;
    requestLabel: string;
    onRequest(): void;
    onClose(): void;
}

/** Explains why the app needs a system permission, and offers to request it. */
export function PermissionSheet({
    requestLabel,
    onRequest,
    onClose,
    ...explanation
}: PermissionSheetProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button variant="muted" label={t('common.notNow')} onPress={onClose} />
                    <Button label={requestLabel} onPress={onRequest} />
                </ButtonRow>
            }
        >
            <EmptyState {...explanation} />
        </Sheet>
    );
}
