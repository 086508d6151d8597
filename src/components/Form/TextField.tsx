import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';
import { FormField, type FormFieldProps } from './FormField';
import { useStyles } from './style';

interface TextFieldProps
    extends
        Omit<FormFieldProps, 'isInvalid'>,
        Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
    value: string;
    /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
    characterLimit?: number;
}

export function TextField({
    label,
    hint,
    error,
    style,
    characterLimit,
    ...inputProps
}: TextFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const { length } = inputProps.value;
    const counter =
        characterLimit && length > 0
            ? t('common.characterCount', { length, limit: characterLimit })
            : undefined;

    return (
        <FormField label={label} hint={counter ?? hint} error={error} style={style}>
            <TextInput
                aria-label={label}
                {...inputProps}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.frame,
                    inputProps.multiline && styles.multiline,
                    isFocused && styles.focusedFrame,
                    Boolean(error) && styles.invalidFrame,
                ]}
            />
        </FormField>
    );
}
