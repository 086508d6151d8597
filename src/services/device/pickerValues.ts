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

/** A date without a daylight-saving change, so that every time of day exists on it. */
const TIME_MODE_DATE = '2001-01-01';
/** A daylight-saving change can skip midnight. */
const DATE_MODE_TIME = '12:00';

interface NativePickerProps {
    mode: PickerOptions['mode'];
    timeZoneName: string;
    value: Date;
    onValueChange(event: unknown, date: Date): void;
}

/** Converts between the app's wall-clock strings and the instants of the native pickers. */
export function toNativePickerProps(
    { mode, value }: PickerOptions,
    onSelect: (value: string) => void,
): NativePickerProps {
    const timeZoneName = getDeviceTimeZone();
    const createDate = (date: LocalDate, time: LocalTime): Date =>
        new Date(toEpochMs(createZonedTime(date, time, timeZoneName)));

    function onValueChange(_event: unknown, date: Date): void {
        const time = toZonedTime(date.getTime(), timeZoneName);
        onSelect(mode === 'date' ? getLocalDate(time) : getLocalTime(time));
    }

    return {
        mode,
        timeZoneName,
        onValueChange,
        value:
            mode === 'date' ? createDate(value, DATE_MODE_TIME) : createDate(TIME_MODE_DATE, value),
    };
}
