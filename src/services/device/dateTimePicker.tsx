import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DateTimePicker, PickerDialogOptions } from '../dateTimePicker.service';
import { IosInlinePicker } from './IosInlinePicker';
import { toNativePickerProps } from './pickerValues';

export const deviceDateTimePicker: DateTimePicker =
    Platform.OS === 'android'
        ? { kind: 'dialog', openDialog: openAndroidDialog }
        : { kind: 'inline', InlinePicker: (props) => <IosInlinePicker {...props} /> };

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
