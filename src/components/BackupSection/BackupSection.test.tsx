import { screen } from '@testing-library/react-native';
import { BACKUP_V1_TEXT, buildBackupText } from '../../../test/support/backups';
import { buildTrip, buildVisit } from '../../../test/support/builders';
import type { Phone } from '../../../test/support/phone';
import { pressButton } from '../../../test/support/renderApp';
import { renderSettings } from '../../../test/support/settingsScreen';

const EXPORT_BUTTON = /^Export passport and trips/;

async function importFile(phone: Phone, content: string | null) {
    phone.files.pickedContent = content;
    await pressButton(/^Import from a file/);
}

describe('export', () => {
    test('shares the records as a file', async () => {
        const visits = [buildVisit()];
        const phone = await renderSettings({ records: { visits } });

        await pressButton(EXPORT_BUTTON);

        expect(phone.files.sharedFiles.map(({ text }) => JSON.parse(text))).toMatchObject([
            { visits },
        ]);
    });

    test('ignores a tap while the share sheet is open', async () => {
        const phone = await renderSettings();
        const shareSpy = jest
            .spyOn(phone.files, 'shareJsonFile')
            .mockReturnValue(new Promise(() => {}));

        await pressButton(EXPORT_BUTTON);
        await pressButton(EXPORT_BUTTON);

        expect(shareSpy).toHaveBeenCalledTimes(1);
    });

    test('shows an error when the file cannot be written', async () => {
        const phone = await renderSettings();
        jest.spyOn(phone.files, 'shareJsonFile').mockRejectedValue(new Error('ENOSPC'));

        await pressButton(EXPORT_BUTTON);

        expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
    });
});

describe('import', () => {
    test('reports what was added, updated and unchanged', async () => {
        const visits = [buildVisit({ parkId: 'yell' }), buildVisit({ parkId: 'deva' })];
        const phone = await renderSettings({ records: { visits } });

        await importFile(phone, BACKUP_V1_TEXT);

        expect(screen.getByText('1 added · 1 updated · 1 unchanged')).toBeOnTheScreen();
    });

    test('opens the passport from the visits row of the report', async () => {
        const phone = await renderSettings();
        await importFile(phone, BACKUP_V1_TEXT);

        await pressButton(/^Visits/);

        expect(screen.getByLabelText('3 of 63')).toBeOnTheScreen();
    });

    test('reports that a second import has nothing new', async () => {
        const phone = await renderSettings();
        await importFile(phone, BACKUP_V1_TEXT);
        await pressButton('Done');

        await importFile(phone, BACKUP_V1_TEXT);

        expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
    });

    test('gives the cause and the record of an invalid file', async () => {
        const phone = await renderSettings();

        await importFile(
            phone,
            buildBackupText({ trips: [{ ...buildTrip(), endDate: '2027-07-01' }] }),
        );

        expect(screen.getByRole('alert')).toHaveTextContent(
            /Couldn’t read file.*ends before it starts.*Summer in Yosemite.*Nothing was changed/,
        );
    });

    test('explains a file that the system cannot open', async () => {
        const phone = await renderSettings();
        jest.spyOn(phone.files, 'pickFile').mockRejectedValue(new Error('EACCES'));

        await importFile(phone, BACKUP_V1_TEXT);

        expect(screen.getByRole('alert')).toHaveTextContent(/The file couldn’t be opened/);
    });

    test('Choose another opens the picker again', async () => {
        const phone = await renderSettings();
        await importFile(phone, '');
        phone.files.pickedContent = BACKUP_V1_TEXT;

        await pressButton('Choose another');

        expect(screen.getByText('Import complete')).toBeOnTheScreen();
    });

    test('removes the error of the previous attempt', async () => {
        const phone = await renderSettings();
        await importFile(phone, '');

        await importFile(phone, BACKUP_V1_TEXT);

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('shows no error when the user cancels the picker', async () => {
        const phone = await renderSettings();

        await importFile(phone, null);

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('reports a failed write as a storage error', async () => {
        const phone = await renderSettings();
        phone.storage.remainingWriteCount = 0;

        await importFile(phone, BACKUP_V1_TEXT);

        expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    });
});
