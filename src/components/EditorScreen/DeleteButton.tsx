import { useState, type ReactNode } from 'react';
import { Button } from '../Button/Button';

export interface ConfirmationHandlers {
    onConfirm(): void;
    onCancel(): void;
}

interface DeleteButtonProps {
    label: string;
    /** Returns the `ConfirmSheet` that a press opens. */
    renderConfirmation(handlers: ConfirmationHandlers): ReactNode;
    onConfirm(): void;
}

export function DeleteButton({
    label,
    renderConfirmation,
    onConfirm,
}: DeleteButtonProps): ReactNode {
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
                label={label}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming &&
                renderConfirmation({
                    onConfirm: confirmDeletion,
                    onCancel: () => setIsConfirming(false),
                })}
        </>
    );
}
