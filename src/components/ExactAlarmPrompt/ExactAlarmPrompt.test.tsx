import { screen } from '@testing-library/react-native';
import { createPhone, type PhoneOptions } from '../../../test/support/phone';
import { launchApp, pressButton, renderApp, restartApp } from '../../../test/support/renderApp';
import { trip, TRIP_SCENARIO } from '../../../test/support/tripScenario';

const queryPrompt = () => screen.queryByRole('heading', { name: 'Get reminders on time' });

async function launchOnAndroid(options: PhoneOptions = {}) {
    const phone = await createPhone({ ...TRIP_SCENARIO, ...options });
    phone.reminders.simulateAndroid();
    await launchApp(phone);
    return phone;
}

test('opens the exact alarm settings once a reminder is scheduled', async () => {
    const phone = await launchOnAndroid();

    await pressButton('Open system settings');

    expect(phone.reminders.exactAlarmSettingsOpenCount).toBe(1);
});

test('does not ask again after Not now', async () => {
    const phone = await launchOnAndroid();
    await pressButton('Not now');

    await restartApp(phone);

    expect(queryPrompt()).toBeNull();
});

test('closes when storage is full', async () => {
    const phone = await launchOnAndroid();
    phone.storage.remainingWriteCount = 0;

    await pressButton('Not now');

    expect(queryPrompt()).toBeNull();
});

test('does not ask without a reminder', async () => {
    await launchOnAndroid({ records: { trips: [trip] } });

    expect(queryPrompt()).toBeNull();
});

test('does not ask while notifications are off', async () => {
    await launchOnAndroid({ notifications: 'denied' });

    expect(queryPrompt()).toBeNull();
});

test('does not ask where exact alarms need no permission', async () => {
    await renderApp(TRIP_SCENARIO);

    expect(queryPrompt()).toBeNull();
});
