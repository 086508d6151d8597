import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../Text/Text';
import { FieldError } from './FieldError';
import { useStyles } from './style';

export interface FormFieldProps {
    label: string;
    /** Shown opposite the label, such as "Optional" or a character count. */
    hint?: string;
    error?: string;
    /** Marks the field when its error is shown elsewhere. */
    isInvalid?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function FormField({
    label,
    hint,
    error,
    isInvalid,
    style,
    children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.field, style]}>
            <View style={styles.labelRow}>
                <Text
                    preset="label"
                    color={error || isInvalid ? 'errorText' : 'textPrimary'}
                    style={styles.shrink}
                >
                    {label}
                </Text>
                {hint ? (
                    <Text preset="caption" color="textSecondary" style={styles.shrink}>
                        {hint}
                    </Text>
                ) : null}
            </View>
            {children}
            {error ? <FieldError message={error} /> : null}
        </View>
    );
}
