import type { LocalDate, LocalTime } from '../../domain/dates';
import {
    createZonedTime,
    getLocalDate,
    getLocalTime,
    toEpochMs,
    toZonedTime,
} from '../../domain/zonedTime';
import type { PickerOptions } from '../dateTimePicker.service';
import { getDeviceTimeZone } from './environment';

/** With only a maximum, Android resets every selection before 1970 to 1 January 1970. */
const DEFAULT_MIN_DATE = '1900-01-01';
/** A date without a daylight-saving change, so that every time of day exists on it. */
const TIME_MODE_DATE = '2001-01-01';
/** A daylight-saving change can skip midnight. */
const DATE_MODE_TIME = '12:00';

interface NativePickerProps {
    mode: PickerOptions['mode'];
    timeZoneName: string;
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onValueChange(event: unknown, date: Date): void;
}

/** Converts between the app's wall-clock strings and the instants of the native pickers. */
export function toNativePickerProps(
    { mode, value, minDate = DEFAULT_MIN_DATE, maxDate }: PickerOptions,
    onSelect: (value: string) => void,
): NativePickerProps {
    const timeZoneName = getDeviceTimeZone();
    const createDate = (date: LocalDate, time: LocalTime = DATE_MODE_TIME): Date =>
        new Date(toEpochMs(createZonedTime(date, time, timeZoneName)));

    function onValueChange(_event: unknown, date: Date): void {
        const time = toZonedTime(date.getTime(), timeZoneName);
        onSelect(mode === 'date' ? getLocalDate(time) : getLocalTime(time));
    }

    if (mode === 'time') {
        return { mode, timeZoneName, onValueChange, value: createDate(TIME_MODE_DATE, value) };
    }
    return {
        mode,
        timeZoneName,
        onValueChange,
        value: createDate(value),
        // The library throws when the minimum is after the maximum.
        minimumDate: createDate(maxDate && maxDate < minDate ? maxDate : minDate),
        maximumDate: maxDate ? createDate(maxDate) : undefined,
    };
}
