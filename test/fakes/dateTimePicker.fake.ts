import type { PickerDialogOptions } from '../../src/services/dateTimePicker.service';

export class FakePickerDialog {
    readonly kind = 'dialog';
    /** The value that the user selects. `null` cancels the dialog. */
    nextValue: string | null = null;
    lastOptions: PickerDialogOptions | null = null;

    async openDialog(options: PickerDialogOptions): Promise<string | null> {
        this.lastOptions = options;
        return this.nextValue;
    }
}
