import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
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
    const [isConfirming, setIsConfirming] = useState(false);

    function confirmDeletion(): void {
        setIsConfirming(false);
        onConfirm();
    }

    return (
        <>
            <Button
                variant="destructiveText"
                icon="trash-can-outline"
                label={t('reservationDeletion.delete')}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t('reservationDeletion.title')}
                    message={t('reservationDeletion.message', { name })}
                    cancelLabel={t('reservationDeletion.keep')}
                    confirmLabel={t('reservationDeletion.delete')}
                    onConfirm={confirmDeletion}
                    onCancel={() => setIsConfirming(false)}
                >
                    <Text preset="caption" color="textSecondary">
                        {t('tripDeletion.bookingsRemain')}
                    </Text>
                </ConfirmSheet>
            )}
        </>
    );
}
