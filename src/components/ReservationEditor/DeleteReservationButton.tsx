import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../EditorScreen/DeleteButton';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Text } from '../Text/Text';

interface DeleteReservationButtonProps {
    name: string;
    onConfirm(): void;
}

export function DeleteReservationButton({
    name,
    onConfirm,
}: DeleteReservationButtonProps): ReactNode {
    const { t } = useTranslation();
    return (
        <DeleteButton
            label={t('reservationDeletion.delete')}
            onConfirm={onConfirm}
            renderConfirmation={(handlers) => (
                <ConfirmSheet
                    {...handlers}
                    title={t('reservationDeletion.title')}
                    message={t('reservationDeletion.message', { name })}
                    cancelLabel={t('reservationDeletion.keep')}
                    confirmLabel={t('reservationDeletion.delete')}
                >
                    <Text preset="caption" color="textSecondary">
                        {t('tripDeletion.bookingsRemain')}
                    </Text>
                </ConfirmSheet>
            )}
        />
    );
}
