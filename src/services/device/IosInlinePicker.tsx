import NativePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { InlinePickerProps } from '../dateTimePicker.service';
import { toNativePickerProps } from './pickerValues';

export function IosInlinePicker(props: InlinePickerProps): ReactNode {
    const { mode, locale, is24HourClock, isDark, accentColor, onChange } = props;
    return (
        <NativePicker
            {...toNativePickerProps(props, onChange)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // iOS has no props for the calendar and the hour cycle; it reads both from the locale.
            locale={`${locale}@calendar=gregorian;hours=${is24HourClock ? 'h23' : 'h12'}`}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={accentColor}
            style={styles.picker}
        />
    );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
