import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/support/phone';
import { launchApp, openTab, pressButton, pressControl } from '../../../test/support/renderApp';
import { renderSettings } from '../../../test/support/settingsScreen';
import { PARKS } from '../../catalog/parks';
import { DARK_COLORS } from '../../theme/colors';

describe('appearance', () => {
    test('stores the language that is picked by its own name', async () => {
        const phone = await renderSettings();
        await pressButton(/^Language/);

        await pressControl('radio', 'Deutsch');

        expect((await phone.readRecords()).settings).toEqual({ language: 'de' });
    });

    test('returns to the device language', async () => {
        const phone = await renderSettings({ records: { settings: { language: 'en' } } });
        await pressButton(/^Language/);

        await pressControl('radio', /^Follows your device/);

        expect((await phone.readRecords()).settings).toEqual({ language: 'system' });
    });

    test('applies the dark theme immediately', async () => {
        await renderSettings();

        await pressControl('radio', 'Dark');

        expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_COLORS.textPrimary });
    });

    test('stores the units', async () => {
        const phone = await renderSettings();

        await pressControl('radio', 'km · °C');

        expect((await phone.readRecords()).settings).toEqual({ units: 'metric' });
    });

    test('keeps the previous value and shows an error when the write fails', async () => {
        const phone = await renderSettings();
        phone.storage.remainingWriteCount = 0;

        await pressControl('radio', 'Dark');

        expect(screen.getByRole('radio', { name: 'Dark' })).not.toBeChecked();
        expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    });
});

describe('reminders', () => {
    test('Turn on requests the permission', async () => {
        await renderSettings({ notifications: 'grant' });

        await pressButton('Turn on');

        expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
    });

    test('Turn on opens the system settings after a denial', async () => {
        const phone = await renderSettings({ notifications: 'denied' });

        await pressButton('Turn on');

        expect(phone.system.settingsOpenCount).toBe(1);
    });

    test('opens the exact alarm settings where the platform restricts alarms', async () => {
        const phone = await createPhone();
        phone.reminders.simulateAndroid();
        await launchApp(phone);
        await openTab('Settings');

        await pressButton(/^On-time reminders/);

        expect(phone.reminders.exactAlarmSettingsOpenCount).toBe(1);
    });

    test('has no exact alarm row on other platforms', async () => {
        await renderSettings();

        expect(screen.queryByText('On-time reminders')).toBeNull();
    });

    test('stores the default offsets', async () => {
        const phone = await renderSettings();

        await pressControl('checkbox', '1 week');
        await pressControl('checkbox', '2 hours');

        expect((await phone.readRecords()).settings).toEqual({ defaultOffsetsMin: [10080, 1440] });
    });
});

describe('about', () => {
    test('states that the app is independent', async () => {
        await renderSettings();

        expect(
            screen.getByText(/not affiliated with or endorsed by any government/),
        ).toBeOnTheScreen();
    });

    test('Data sources counts the hikes that have a secondary source', async () => {
        const hikes = PARKS.flatMap((park) => park.hikes);
        const secondaryCount = hikes.filter(({ evidence }) => evidence === 'secondary').length;
        await renderSettings();

        await pressButton(/^Data sources/);

        expect(screen.getAllByText(/^Secondary:/)[0]).toHaveTextContent(
            `Secondary: ${secondaryCount}`,
        );
    });

    test('Data sources links to the license of a credited work', async () => {
        const phone = await renderSettings();
        await pressButton(/^Data sources/);

        await pressControl('link', /^CC BY 4.0 · NPExplorer/);

        expect(phone.system.openedUrls).toEqual(['https://creativecommons.org/licenses/by/4.0/']);
    });
});
