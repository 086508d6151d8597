import type { ComponentType } from 'react';

export interface PickerOptions {
    mode: 'date' | 'time';
    /** A `LocalDate` or a `LocalTime`, according to `mode`. */
    value: string;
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
