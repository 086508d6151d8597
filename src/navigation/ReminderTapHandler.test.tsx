import { screen } from '@testing-library/react-native';
import { sampleAdSlot } from '../../dev/sampleAdSlot';
import type { Phone } from '../../test/support/phone';
import {
    enterText,
    flushUpdates,
    launchApp,
    openTab,
    pressButton,
    renderApp,
} from '../../test/support/renderApp';
import {
    commitAndSync,
    startTripScenario,
    trip,
    TRIP_SCENARIO,
} from '../../test/support/tripScenario';

const queryTripDetail = () => screen.queryByRole('button', { name: 'Edit trip' });

function tapReminder({ reminders }: Phone, index = 0) {
    return flushUpdates(() => reminders.tapReminder(reminders.pending[index]!));
}

test('a tap opens the trip from a cold start', async () => {
    const { phone } = await startTripScenario();
    phone.reminders.tapReminder(phone.reminders.pending[0]!);

    await launchApp(phone);

    expect(queryTripDetail()).toBeOnTheScreen();
});

test('taps on two reminders of one trip open one screen', async () => {
    const phone = await renderApp(TRIP_SCENARIO);
    await tapReminder(phone, 0);
    await tapReminder(phone, 1);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Parks' })).toBeOnTheScreen();
});

test('a tap that Android delivers again after a restart is ignored', async () => {
    const phone = await renderApp(TRIP_SCENARIO);
    await tapReminder(phone);
    screen.unmount();

    phone.reminders.tapReminder(phone.reminders.pending[0]!);
    await launchApp(phone);

    expect(queryTripDetail()).toBeNull();
});

test('a tap for a deleted trip explains that it was deleted', async () => {
    const { phone, store } = await startTripScenario();
    phone.reminders.tapReminder(phone.reminders.pending[0]!);
    await commitAndSync(store, { deletedTripIds: [trip.id] });

    await launchApp(phone);

    expect(screen.getByText('Its trip or reservation was deleted.')).toBeOnTheScreen();
});

test('a tap removes the ad from the trip', async () => {
    const phone = await renderApp({ ...TRIP_SCENARIO, services: { adSlot: sampleAdSlot } });
    await openTab('Trips');
    await pressButton(/^Summer in Yosemite/);
    expect(screen.getByText('Ad')).toBeOnTheScreen();

    await tapReminder(phone);

    expect(screen.queryByText('Ad')).toBeNull();
});

test('a tap keeps the input of an edited form', async () => {
    const phone = await renderApp(TRIP_SCENARIO);
    await tapReminder(phone, 0);
    await pressButton('Edit trip');
    await enterText(/^Title/, 'Unsaved title');

    await tapReminder(phone, 1);
    await pressButton('Back');

    expect(screen.getByDisplayValue('Unsaved title')).toBeOnTheScreen();
});
