import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { Text } from '../Text/Text';
import { Sheet } from './Sheet';
import { useStyles } from './style';

interface ConfirmSheetProps {
    title: string;
    message: string;
    cancelLabel: string;
    confirmLabel: string;
    onConfirm(): void;
    onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
    title,
    message,
    cancelLabel,
    confirmLabel,
    onConfirm,
    onCancel,
    children,
}: PropsWithChildren<ConfirmSheetProps>): ReactNode {
    const styles = useStyles();
    return (
        <Sheet
            onClose={onCancel}
            footer={
                <ButtonRow>
                    <Button variant="muted" label={cancelLabel} onPress={onCancel} />
                    <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
                </ButtonRow>
            }
        >
            <View style={styles.question}>
                <Text role="heading" preset="title">
                    {title}
                </Text>
                <Text color="textSecondary">{message}</Text>
            </View>
            {children}
        </Sheet>
    );
}
