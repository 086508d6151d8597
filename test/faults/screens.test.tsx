import { screen } from '@testing-library/react-native';
import * as passportScreenModule from '../../src/components/PassportScreen/PassportScreen';
import { MS_PER_MINUTE } from '../../src/domain/dates';
import { MIGRATIONS } from '../../src/storage/migrations';
import { createPhone } from '../support/phone';
import { flushUpdates, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { TRIP_SCENARIO } from '../support/tripScenario';

const getHeading = (name: string) => screen.getByRole('heading', { name });

describe('a database that does not open', () => {
    async function launchWithFailure() {
        const phone = await createPhone(TRIP_SCENARIO);
        phone.storage.shouldFailToOpen = true;
        await launchApp(phone);
        return phone;
    }

    test('replaces the splash screen with an error screen', async () => {
        const phone = await launchWithFailure();

        expect(getHeading('Couldn’t open your trips')).toBeOnTheScreen();
        expect(phone.system.isSplashScreenVisible).toBe(false);
    });

    test('reports a failed retry', async () => {
        await launchWithFailure();

        await pressButton('Try again');

        expect(screen.getByText('Your trips still can’t be opened')).toBeOnTheScreen();
    });

    test('shows the stored trips after a successful retry', async () => {
        const phone = await launchWithFailure();
        phone.storage.shouldFailToOpen = false;

        await pressButton('Try again');
        await openTab('Trips');

        expect(screen.getByText('Summer in Yosemite')).toBeOnTheScreen();
    });
});

test('a database from a newer version asks for an update', async () => {
    const phone = await createPhone(TRIP_SCENARIO);
    await phone.database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    await launchApp(phone);

    expect(getHeading('Update Parkward')).toBeOnTheScreen();
});

describe('a render error', () => {
    const renderError = new Error('injected render error');
    let spies: jest.SpyInstance[];

    beforeEach(() => {
        spies = [
            jest.spyOn(console, 'error').mockImplementation(),
            jest.spyOn(passportScreenModule, 'PassportScreen').mockImplementation(() => {
                throw renderError;
            }),
        ];
    });

    afterEach(() => spies.forEach((spy) => spy.mockRestore()));

    test('is logged and shows the recovery screen', async () => {
        const phone = await renderApp(TRIP_SCENARIO);

        await openTab('Passport');

        expect(getHeading('Something went wrong')).toBeOnTheScreen();
        expect(phone.loggedErrors).toEqual([renderError]);
    });

    test('loses no trip after recovery', async () => {
        await renderApp(TRIP_SCENARIO);
        await openTab('Passport');

        await pressButton('Back to Parks');
        await openTab('Trips');

        expect(screen.getByText('Summer in Yosemite')).toBeOnTheScreen();
    });
});

test('the countdown advances at midnight while the app is open', async () => {
    const phone = await renderApp({ ...TRIP_SCENARIO, now: '2027-07-16T23:59:00-07:00' });
    await openTab('Trips');
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

    await flushUpdates(() => {
        phone.clock.advanceTo('2027-07-17T00:00:00-07:00');
        jest.advanceTimersByTime(MS_PER_MINUTE);
    });

    expect(screen.getByText('Day 1 of 5')).toBeOnTheScreen();
});

test('an open trip shows the banner after notifications are revoked in the background', async () => {
    const phone = await renderApp(TRIP_SCENARIO);
    await flushUpdates(() => phone.reminders.tapReminder(phone.reminders.pending[0]!));

    phone.reminders.permission.status = 'denied';
    await flushUpdates(() => phone.device.enterForeground());

    expect(screen.getByText('Reminders off — enable in Settings')).toBeOnTheScreen();
});
