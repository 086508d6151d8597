import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/support/builders';
import { enterText, flushUpdates, pickValue, pressButton } from '../../../test/support/renderApp';
import { renderTripDetail, renderTripList } from '../../../test/support/tripScreens';

async function openNewTrip() {
    const phone = await renderTripList({ records: {} });
    await pressButton('New trip');
    return phone;
}

async function openStoredTrip() {
    const phone = await renderTripDetail();
    await pressButton('Edit trip');
    return phone;
}

async function selectPark(name: string) {
    await enterText('Search by park or state', name);
    await pressButton(name);
}

test('a new trip starts with the park picker', async () => {
    await openNewTrip();
    expect(screen.getByRole('heading', { name: 'Choose a park' })).toBeOnTheScreen();
});

test('opens one picker after a double tap on New trip', async () => {
    await renderTripList({ records: {} });
    const newTripButton = screen.getByRole('button', { name: 'New trip' });
    await flushUpdates(() => {
        fireEvent.press(newTripButton);
        fireEvent.press(newTripButton);
    });
    await pressButton('Back');
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

test('opens a new trip after saving it', async () => {
    const phone = await openNewTrip();
    await selectPark('Acadia');
    await pickValue(phone, /^Start date/, '2027-03-22');
    await pressButton('Save trip');
    expect(screen.getByText('10 days to go')).toBeOnTheScreen();
    expect((await phone.readRecords()).trips).toMatchObject([
        { parkId: 'acad', title: 'Acadia', startDate: '2027-03-22', endDate: '2027-03-24' },
    ]);
});

test('stores one trip after a double tap on Save', async () => {
    const phone = await openNewTrip();
    await selectPark('Acadia');
    const saveButton = screen.getByRole('button', { name: 'Save trip' });
    await flushUpdates(() => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });
    expect((await phone.readRecords()).trips).toHaveLength(1);
});

test('reports a long title and an end before the start together', async () => {
    const phone = await openNewTrip();
    await selectPark('Acadia');
    await enterText(/^Title/, 'a'.repeat(1000));
    await pickValue(phone, /^End date/, '2027-07-14');
    await pickValue(phone, /^Start date/, '2027-07-17');
    await pressButton('Save trip');
    expect(screen.getByText(/^This is too long. The character limit is/)).toBeOnTheScreen();
    expect(screen.getByText('This trip ends before it starts.')).toBeOnTheScreen();
});

test('shows the length of the selected dates', async () => {
    const phone = await openStoredTrip();
    await pickValue(phone, /^End date/, '2027-07-24');
    expect(screen.getByText('7 nights')).toBeOnTheScreen();
});

test('names the last allowed day of a trip that is too long', async () => {
    const phone = await openStoredTrip();
    await pickValue(phone, /^End date/, '2027-09-15');
    await pressButton('Save trip');
    expect(screen.getByText('Choose Sep 14, 2027 or an earlier day.')).toBeOnTheScreen();
});

test('clears the date error when the start date is corrected', async () => {
    const phone = await openStoredTrip();
    await pickValue(phone, /^End date/, '2027-07-14');
    await pressButton('Save trip');
    await pickValue(phone, /^Start date/, '2027-07-10');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
    ['2027-07-16', 'Jul 21, 2027'],
    ['2027-08-10', 'Aug 14, 2027'],
])('a stored trip whose start changes to %s ends on %s', async (startDate, expectedEndDate) => {
    const phone = await openStoredTrip();
    await pickValue(phone, /^Start date/, startDate);
    expect(screen.getByRole('button', { name: `End date, ${expectedEndDate}` })).toBeOnTheScreen();
});

test('a default title follows a change of park', async () => {
    const trips = [
        buildTrip({ title: 'Yosemite', startDate: '2026-07-01', endDate: '2026-07-02' }),
    ];
    const phone = await renderTripList({ records: { trips } });
    await pressButton('Yosemite');
    await pressButton('Edit trip');
    await pressButton(/^Change park/);
    await selectPark('Zion');
    await pressButton('Save trip');
    expect((await phone.readRecords()).trips).toMatchObject([{ parkId: 'zion', title: 'Zion' }]);
});

test('keeps the input when the write fails', async () => {
    const phone = await openStoredTrip();
    await enterText('Notes', 'Bring the stove');
    phone.storage.remainingWriteCount = 0;
    await pressButton('Save trip');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bring the stove')).toBeOnTheScreen();
});

test('asks before discarding a change of park', async () => {
    await openStoredTrip();
    await pressButton(/^Change park/);
    await selectPark('Zion');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('lists what a deletion removes', async () => {
    await renderTripDetail();
    await pressButton('Add to calendar');
    await pressButton('Edit trip');
    await pressButton('Delete trip');
    expect(screen.getByText('2 saved reservations')).toBeOnTheScreen();
    expect(screen.getByText('2 reminders')).toBeOnTheScreen();
    expect(screen.getByText('3 calendar events')).toBeOnTheScreen();
});

test('closes every screen of a deleted trip', async () => {
    const phone = await renderTripDetail();
    await pressButton('Add reservation');
    await flushUpdates(() => phone.reminders.tapReminder(phone.reminders.pending[0]!));
    await pressButton('Edit trip');
    await pressButton('Delete trip');
    await pressButton('Delete trip');
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect(phone.loggedErrors).toEqual([]);
});
