import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { describeOnPlatform } from '../../../test/support/platform';
import type { InlinePickerProps, PickerOptions } from '../dateTimePicker.service';
import { androidPicker, iosPicker } from './dateTimePicker';

// The iOS component runs as it is. The Android code needs its native modules at import.
jest.mock('@react-native-community/datetimepicker', () =>
    jest.requireActual('react-native').Platform.OS === 'ios'
        ? jest.requireActual('@react-native-community/datetimepicker')
        : { DateTimePickerAndroid: { open: jest.fn() } },
);
// At UTC+13, local noon is on the previous date in UTC.
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }));

const DATE_OPTIONS: PickerOptions = { mode: 'date', value: '2027-03-12', is24HourClock: true };

describeOnPlatform('android', () => {
    const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

    function openDialog(options: Partial<PickerOptions> = {}) {
        const result = androidPicker.openDialog({
            ...DATE_OPTIONS,
            confirmLabel: 'Fertig',
            cancelLabel: 'Abbrechen',
            ...options,
        });
        return { result, nativeProps: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] };
    }

    test('opens on the given date in the device zone', () => {
        expect(openDialog().nativeProps).toMatchObject({
            mode: 'date',
            timeZoneName: 'Pacific/Auckland',
            value: new Date('2027-03-12T12:00+13:00'),
        });
    });

    test('passes the translated labels and the hour cycle', () => {
        expect(openDialog({ mode: 'time', value: '04:00' }).nativeProps).toMatchObject({
            is24Hour: true,
            positiveButton: { label: 'Fertig' },
            negativeButton: { label: 'Abbrechen' },
        });
    });

    test('reads the selected date in the device zone', async () => {
        const { result, nativeProps } = openDialog();

        nativeProps.onValueChange?.(CHANGE_EVENT, new Date('2027-03-20T12:00+13:00'));

        expect(await result).toBe('2027-03-20');
    });

    test('returns an unchanged time as it was given', async () => {
        const { result, nativeProps } = openDialog({ mode: 'time', value: '02:30' });

        nativeProps.onValueChange?.(CHANGE_EVENT, nativeProps.value);

        expect(await result).toBe('02:30');
    });

    test('resolves to null when the dialog is dismissed', async () => {
        const { result, nativeProps } = openDialog();

        nativeProps.onDismiss?.();

        expect(await result).toBeNull();
    });

    test('rejects when the dialog fails', async () => {
        const { result, nativeProps } = openDialog();

        nativeProps.onError?.(new Error('E_NO_ACTIVITY'));

        await expect(result).rejects.toThrow('E_NO_ACTIVITY');
    });
});

describeOnPlatform('ios', () => {
    /** Returns the props that the library's component receives. */
    function renderPicker(props: Partial<InlinePickerProps> = {}) {
        render(
            <iosPicker.InlinePicker
                {...DATE_OPTIONS}
                locale="th-TH"
                isDark
                accentColor="teal"
                onChange={jest.fn()}
                {...props}
            />,
        );
        return screen.UNSAFE_getByType(NativePicker).props;
    }

    test('shows the given date in the device zone', () => {
        expect(renderPicker()).toMatchObject({
            timeZoneName: 'Pacific/Auckland',
            value: new Date('2027-03-12T12:00+13:00'),
        });
    });

    test("uses the app's theme and locale with the Gregorian calendar", () => {
        expect(renderPicker()).toMatchObject({
            themeVariant: 'dark',
            locale: 'th-TH@calendar=gregorian;hours=h23',
        });
    });

    test('reads the selected time in the device zone', () => {
        const onChange = jest.fn();
        const nativeProps = renderPicker({ mode: 'time', value: '04:00', onChange });

        nativeProps.onValueChange({}, new Date('2001-01-01T00:15+13:00'));

        expect(onChange).toHaveBeenCalledWith('00:15');
    });
});
