import { memo, type ComponentProps, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

interface ControlledTextFieldProps extends Omit<
    ComponentProps<typeof TextField>,
    'value' | 'onChangeText' | 'error' | 'characterLimit'
> {
    /** The name of a string field in the enclosing `FormProvider`. */
    name: string;
    characterLimit: number;
    /** By default, the counter appears only above `characterLimit`. */
    isCounterVisible?: boolean;
    /** The error of a required field that is blank. */
    requiredMessage?: string;
}

/** Subscribes to one field, so typing renders no other part of the form. */
export const ControlledTextField = memo(function ControlledTextField({
    name,
    characterLimit,
    isCounterVisible,
    requiredMessage,
    ...fieldProps
}: ControlledTextFieldProps): ReactNode {
    const { t } = useTranslation();
    const { field, fieldState } = useController<Record<string, string>>({ name });
    const isTooLong = field.value.length > characterLimit;
    const errorMessage = isTooLong
        ? t('common.tooLong', { limit: characterLimit })
        : requiredMessage;
    return (
        <TextField
            {...fieldProps}
            value={field.value}
            onChangeText={field.onChange}
            characterLimit={isCounterVisible || isTooLong ? characterLimit : undefined}
            error={fieldState.invalid ? errorMessage : undefined}
        />
    );
});
