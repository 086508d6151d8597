import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/support/builders';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { flushUpdates, openTab, pressButton, pressControl } from '../../../test/support/renderApp';
import type { Trip } from '../../domain/trip';

const summerTrip = buildTrip();
const fallTrip = buildTrip({
    title: 'Fall colors',
    startDate: '2027-10-08',
    endDate: '2027-10-10',
});

async function renderSheet(trips: Trip[]) {
    const phone = await renderParkGuide('Yosemite', { records: { trips } });
    await pressButton('Sentinel Dome');
    await pressButton('Add to a trip');
    return phone;
}

test('adds the hike to the selected day of the selected trip', async () => {
    const phone = await renderSheet([summerTrip, fallTrip]);
    await pressControl('radio', 'Fall colors');
    await pressControl('radio', 'Saturday, October 9');
    await pressButton('Add to Sat, Oct 9');
    expect((await phone.readRecords()).planItems).toMatchObject([
        {
            tripId: fallTrip.id,
            dayIndex: 1,
            catalogId: 'yose-sentinel-dome',
            name: 'Sentinel Dome',
        },
    ]);
});

test('a double tap stores one item', async () => {
    const phone = await renderSheet([summerTrip]);
    const button = screen.getByRole('button', { name: 'Add to Sat, Jul 17' });
    await flushUpdates(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    expect((await phone.readRecords()).planItems).toHaveLength(1);
});

test('offers neither a past trip nor a trip to another park', async () => {
    await renderSheet([
        buildTrip({ startDate: '2026-07-01', endDate: '2026-07-02' }),
        buildTrip({ parkId: 'zion' }),
    ]);
    expect(screen.getByText('No upcoming trip to this park')).toBeOnTheScreen();
});

test('a trip that is planned from the sheet has the hike on its first day', async () => {
    await renderSheet([]);
    await pressButton('Plan a trip');
    await pressButton('Save trip');
    await openTab('Days');
    expect(screen.getByRole('button', { name: 'Sentinel Dome' })).toBeOnTheScreen();
});
