import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { Party } from '../../domain/trip';
import { FormField } from '../Form/FormField';
import { OptionToggle } from '../OptionToggle/OptionToggle';

type ChoiceName = 'isUsResident' | 'entryMode' | 'hasPass';

interface ChoiceFieldProps {
    control: Control<Party>;
    name: ChoiceName;
    label: string;
    options: { value: Party[ChoiceName]; label: string }[];
    /** Shown when the form is submitted with no option selected. */
    requiredMessage?: string;
}

export function ChoiceField({
    control,
    name,
    label,
    options,
    requiredMessage,
}: ChoiceFieldProps): ReactNode {
    const {
        field: { value, onChange },
        fieldState,
    } = useController({ control, name });
    return (
        <FormField label={label} error={fieldState.invalid ? requiredMessage : undefined}>
            <OptionToggle
                isMuted
                label={label}
                options={options}
                value={value ?? null}
                onChange={onChange}
            />
        </FormField>
    );
}
