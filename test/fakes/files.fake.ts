import type { Files, PickedFile } from '../../src/services/files.service';

export class FakeFiles implements Files {
    /** The content of the file that the user picks. `null` cancels the picker. */
    pickedContent: string | Uint8Array | null = null;
    readonly sharedFiles: { fileName: string; text: string }[] = [];
    sharedImageCount = 0;
    readCount = 0;

    async pickFile(): Promise<PickedFile | null> {
        const content = this.pickedContent;
        if (content === null) {
            return null;
        }
        const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        return {
            sizeBytes: bytes.length,
            readBytes: async () => {
                this.readCount += 1;
                return bytes;
            },
        };
    }

    async shareJsonFile(fileName: string, text: string): Promise<void> {
        this.sharedFiles.push({ fileName, text });
    }

    async shareViewAsImage(): Promise<void> {
        this.sharedImageCount += 1;
    }
}
