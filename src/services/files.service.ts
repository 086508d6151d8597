import type { View } from 'react-native';

export interface PickedFile {
    sizeBytes: number;
    readBytes(): Promise<Uint8Array>;
}

/** A share resolves identically when the user completes it and when the user cancels it. */
export interface Files {
    /** Resolves to `null` when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    shareJsonFile(fileName: string, text: string): Promise<void>;
    shareViewAsImage(view: View): Promise<void>;
}
