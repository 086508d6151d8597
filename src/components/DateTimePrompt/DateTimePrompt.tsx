import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import type { PickerOptions } from '../../services/dateTimePicker.service';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocale } from '../../store/locale.selectors';
import { useAppTheme } from '../../theme/theme';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';

export interface DateTimePromptProps extends Omit<PickerOptions, 'is24HourClock'> {
    title: string;
    onSelect(value: string): void;
    /** Follows both a selection and a cancellation. */
    onClose(): void;
}

/** Shows the platform's date or time picker when it mounts. */
export function DateTimePrompt({
    title,
    onSelect,
    onClose,
    ...pickerProps
}: DateTimePromptProps): ReactNode {
    const { t, is24HourClock } = useFormatter();
    const { dateTimePicker, logError } = useServices();
    const { colors, dark } = useAppTheme();
    const locale = useAppSelector(selectLocale);
    const [draftValue, setDraftValue] = useState(pickerProps.value);
    const options = { ...pickerProps, value: draftValue, is24HourClock: is24HourClock() };

    function closeWithValue(value: string | null): void {
        onClose();
        if (value !== null) {
            onSelect(value);
        }
    }

    const openDialog = useEffectEvent(() => {
        if (dateTimePicker.kind === 'dialog') {
            Keyboard.dismiss();
            dateTimePicker
                .openDialog({
                    ...options,
                    confirmLabel: t('common.done'),
                    cancelLabel: t('common.cancel'),
                })
                .then(closeWithValue, (error) => {
                    logError(error);
                    onClose();
                });
        }
    });
    useEffect(() => openDialog(), []);

    if (dateTimePicker.kind === 'dialog') {
        return null;
    }
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button label={t('common.done')} onPress={() => closeWithValue(draftValue)} />}
        >
            <dateTimePicker.InlinePicker
                {...options}
                locale={locale}
                isDark={dark}
                accentColor={colors.positiveText}
                onChange={setDraftValue}
            />
        </Sheet>
    );
}
