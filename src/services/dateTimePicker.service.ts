import type { ComponentType } from 'react';
import type { LocalDate } from '../domain/dates';

export interface PickerOptions {
    mode: 'date' | 'time';
    /** A `LocalDate` or a `LocalTime`, according to `mode`. */
    value: string;
    minDate?: LocalDate;
    maxDate?: LocalDate;
    is24HourClock: boolean;
}

export interface PickerDialogOptions extends PickerOptions {
    confirmLabel: string;
    cancelLabel: string;
}

export interface InlinePickerProps extends PickerOptions {
    locale: string;
    isDark: boolean;
    accentColor: string;
    onChange(value: string): void;
}

/** Android shows a system dialog. iOS supplies a view, which the app puts in a sheet. */
export type DateTimePicker =
    | { kind: 'dialog'; openDialog(options: PickerDialogOptions): Promise<string | null> }
    | { kind: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
