import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePicker, PickerDialogOptions } from '../dateTimePicker.service';
import { IosInlinePicker } from './IosInlinePicker';
import { toNativePickerProps } from './pickerValues';

// A `Platform.OS` branch here would make Metro evaluate the unused branch's imports at start-up.

export const androidPicker = {
    kind: 'dialog',
    openDialog: openAndroidDialog,
} satisfies DateTimePicker;

export const iosPicker = {
    kind: 'inline',
    InlinePicker: (props) => <IosInlinePicker {...props} />,
} satisfies DateTimePicker;

/** The library's Android component would reopen its dialog whenever a callback changes. */
function openAndroidDialog(options: PickerDialogOptions): Promise<string | null> {
    return new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
            ...toNativePickerProps(options, resolve),
            is24Hour: options.is24HourClock,
            positiveButton: { label: options.confirmLabel },
            negativeButton: { label: options.cancelLabel },
            onDismiss: () => resolve(null),
            onError: reject,
        });
    });
}
