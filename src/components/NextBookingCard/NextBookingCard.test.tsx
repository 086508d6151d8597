import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/support/builders';
import { flushUpdates, openTab, pressButton, renderApp } from '../../../test/support/renderApp';

async function openTrips() {
    const phone = await renderApp({
        records: { trips: [buildTrip()] },
        now: '2027-03-12T08:41:00Z',
    });
    await openTab('Trips');
    return phone;
}

const getCardHeader = () => screen.getByRole('button', { name: /^Next booking/ });

test('counts down to the next opening', async () => {
    await openTrips();
    expect(getCardHeader()).toHaveTextContent(/Upper Pines Campground3days5hr19min/);
});

test('continues with the following opening when the time has passed', async () => {
    const phone = await openTrips();
    phone.clock.advanceTo('2027-03-15T14:00:00Z');
    await flushUpdates(() => phone.device.enterForeground());
    expect(getCardHeader()).toHaveTextContent(/^Next booking expectedTuolumne Meadows/);
});

test('sets a reminder from the Trips list', async () => {
    const phone = await openTrips();
    await pressButton('Remind me');
    expect(phone.reminders.pending).toHaveLength(3);
});
