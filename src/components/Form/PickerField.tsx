import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../store/hooks';
import type { DateStyle } from '../../i18n/dateFormatter';
import { DateTimePrompt, type DateTimePromptProps } from '../DateTimePrompt/DateTimePrompt';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface PickerFieldProps extends Pick<DateTimePromptProps, 'mode'> {
    /** The picker's title and the start of the accessibility label. */
    label: string;
    /** A `LocalDate` or a `LocalTime`, according to `mode`. */
    value: string | null;
    /** The picker's initial selection while `value` is `null`. */
    defaultValue: string;
    placeholder?: string;
    dateStyle?: DateStyle;
    isInvalid?: boolean;
    onChange(value: string): void;
}

/** A date or time control. Wrap it in `FormField` for a visible label. */
export function PickerField({
    mode,
    label,
    value,
    defaultValue,
    placeholder,
    dateStyle,
    isInvalid,
    onChange,
}: PickerFieldProps): ReactNode {
    const { formatDate, formatTime, formatList } = useFormatter();
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    const isDate = mode === 'date';
    const formattedValue = value && (isDate ? formatDate(value, dateStyle) : formatTime(value));
    const text = formattedValue ?? placeholder ?? '';

    return (
        <>
            <Touchable
                aria-label={formatList([label, text])}
                onPress={() => setIsOpen(true)}
                style={[styles.frame, styles.picker, isInvalid && styles.invalidFrame]}
            >
                <Icon
                    name={isDate ? 'calendar-blank-outline' : 'clock-outline'}
                    color={isInvalid ? 'errorText' : 'textSecondary'}
                />
                <Text
                    preset="input"
                    color={value ? 'textPrimary' : 'textSecondary'}
                    style={styles.shrink}
                >
                    {text}
                </Text>
            </Touchable>
            {isOpen && (
                <DateTimePrompt
                    mode={mode}
                    title={label}
                    value={value ?? defaultValue}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
