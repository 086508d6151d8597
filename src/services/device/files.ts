import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Files, PickedFile } from '../files.service';

export function createDeviceFiles(): Files {
    let isDialogOpen = false;

    /** Ignores a call while a dialog is open, which rejects on Android and can crash an iPad. */
    async function runExclusively<Result>(
        showDialog: () => Promise<Result>,
    ): Promise<Result | null> {
        if (isDialogOpen) {
            return null;
        }
        isDialogOpen = true;
        try {
            return await showDialog();
        } finally {
            isDialogOpen = false;
        }
    }

    return {
        pickFile: () => runExclusively(pickFile),
        async shareJsonFile(fileName, text) {
            await runExclusively(async () => {
                const file = new File(Paths.cache, fileName);
                // `write` returns a promise from Expo SDK 58.
                await file.write(text);
                await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
            });
        },
        async shareViewAsImage(view) {
            await runExclusively(async () => {
                const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
                await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
            });
        },
    };
}

async function pickFile(): Promise<PickedFile | null> {
    // Android providers can label JSON as application/octet-stream, and can omit the size.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
        return null;
    }
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
}
