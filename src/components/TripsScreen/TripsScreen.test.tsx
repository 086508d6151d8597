import { screen } from '@testing-library/react-native';
import { buildReservation, buildTrip } from '../../../test/support/builders';
import { flushUpdates } from '../../../test/support/renderApp';
import { cabin, tour, trip } from '../../../test/support/tripScenario';
import { renderTripList } from '../../../test/support/tripScreens';

test('suggests parks for the season when there are no trips', async () => {
    await renderTripList({ records: {} });
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Best this spring' })).toBeOnTheScreen();
});

test('counts bookings separately from reservations that are still to book', async () => {
    const reservations = [cabin, tour, buildReservation(trip, { opensOn: '2027-04-01' })];
    await renderTripList({ records: { trips: [trip], reservations } });
    expect(screen.getByText('2 bookings · 1 to book')).toBeOnTheScreen();
});

test('shows the current day once the trip has started', async () => {
    const phone = await renderTripList();
    phone.clock.advanceTo('2027-07-18T18:00:00Z');
    await flushUpdates(() => phone.device.enterForeground());
    expect(screen.getByText('Day 2 of 5')).toBeOnTheScreen();
});

test('shows consecutive trips as one road trip with its total dates', async () => {
    const nextTrip = buildTrip({ parkId: 'kica', startDate: trip.endDate, endDate: '2027-07-24' });
    await renderTripList({ records: { trips: [trip, nextTrip] } });
    expect(screen.getByRole('heading', { name: 'Road trip · 2 stops' })).toBeOnTheScreen();
    expect(screen.getByText('Jul 17 – Jul 24, 2027 · 7 nights')).toBeOnTheScreen();
});

test('names the park of a trip whose title does not', async () => {
    await renderTripList({ records: { trips: [{ ...trip, title: 'Anniversary' }] } });
    expect(screen.getByRole('button', { name: 'Anniversary' })).toHaveTextContent(/Yosemite/);
});
