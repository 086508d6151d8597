import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createDeviceFiles } from './files';

// jest-expo supplies the in-memory file system that expo-file-system ships for tests.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BYTES_WITH_BOM = [0xef, 0xbb, 0xbf, 0x7b, 0x7d];

/** As an Android provider that reports neither the JSON type nor the size. */
function mockPickedFile() {
    const file = new File(Paths.cache, 'picked.json');
    file.write(new Uint8Array(BYTES_WITH_BOM));
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [
            {
                uri: file.uri,
                name: 'picked.json',
                mimeType: 'application/octet-stream',
                lastModified: 0,
            },
        ],
    });
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

describe('pickFile', () => {
    test('offers every file type and copies the selection to the cache', async () => {
        mockPickedFile();

        await createDeviceFiles().pickFile();

        expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
    });

    test('reads the size from the file when the provider omits it', async () => {
        mockPickedFile();

        expect((await createDeviceFiles().pickFile())?.sizeBytes).toBe(5);
    });

    test('returns the bytes without decoding them', async () => {
        mockPickedFile();

        const file = await createDeviceFiles().pickFile();

        expect([...(await file!.readBytes())]).toEqual(BYTES_WITH_BOM);
    });

    test('resolves to null when the user cancels', async () => {
        jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

        expect(await createDeviceFiles().pickFile()).toBeNull();
    });
});

describe('shareJsonFile', () => {
    test('shares a file URI with the JSON type', async () => {
        await createDeviceFiles().shareJsonFile('backup.json', '{}');

        expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
            mimeType: 'application/json',
            UTI: 'public.json',
        });
    });

    test('replaces the content of an earlier file with the same name', async () => {
        const files = createDeviceFiles();

        await files.shareJsonFile('backup.json', '{"title":"A much longer earlier export"}');
        await files.shareJsonFile('backup.json', '{"title":"Haleakalā"}');

        const [uri] = jest.mocked(shareAsync).mock.lastCall!;
        expect(await new File(uri).text()).toBe('{"title":"Haleakalā"}');
    });

    test('opens one share sheet for two concurrent calls', async () => {
        const files = createDeviceFiles();

        await Promise.all([
            files.shareJsonFile('backup.json', '{}'),
            files.shareJsonFile('backup.json', '{}'),
        ]);

        expect(shareAsync).toHaveBeenCalledTimes(1);
    });

    test('can be called again after it failed', async () => {
        const files = createDeviceFiles();
        jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));

        await expect(files.shareJsonFile('backup.json', '{}')).rejects.toThrow('SHARING_FAILED');
        await files.shareJsonFile('backup.json', '{}');

        expect(shareAsync).toHaveBeenCalledTimes(2);
    });
});

test('shareViewAsImage shares the captured file as a PNG', async () => {
    jest.mocked(captureRef).mockResolvedValue('file:///cache/capture.png');

    await createDeviceFiles().shareViewAsImage({} as View);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/capture.png', {
        mimeType: 'image/png',
        UTI: 'public.png',
    });
});
