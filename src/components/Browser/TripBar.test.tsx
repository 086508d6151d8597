import { screen } from '@testing-library/react-native';
import { buildReservation, buildTrip } from '../../../test/support/builders';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { getPark } from '../../catalog/parks';
import type { Reservation } from '../../domain/reservation';

const TRIP = buildTrip({ parkId: 'kova', title: 'Dunes' });

function buildPendingFlight(url: string) {
    const opensAt = { dateTime: '2027-03-01T08:00', timeZone: 'America/Los_Angeles' };
    return buildReservation(TRIP, { name: 'Air taxi', opensAt, url });
}

async function openTrip(reservations: Reservation[] = []) {
    const phone = await renderApp({ records: { trips: [TRIP], reservations } });
    await openTab('Trips');
    await pressButton(/^Dunes/);
    return phone;
}

test('shows the dates of the trip', async () => {
    await openTrip();

    await pressButton('See what you can book');

    expect(screen.getByText('Your dates')).toBeOnTheScreen();
    expect(screen.getByText('Jul 17 – Jul 21')).toBeOnTheScreen();
});

test('Add reservation prefills the title and the link of the page', async () => {
    const phone = await openTrip();
    await pressButton('See what you can book');

    await pressButton('Add reservation');
    await pressButton(/^Save/);

    expect((await phone.readRecords()).reservations).toMatchObject([
        { tripId: TRIP.id, name: 'Kobuk Valley', url: getPark('kova').reserveUrl },
    ]);
});

test('Add confirmation edits the reservation that is being booked', async () => {
    await openTrip([buildPendingFlight('https://example.com/flights')]);
    await pressButton('Book: Air taxi');

    await pressButton('Add confirmation');

    expect(screen.getByRole('heading', { name: 'Edit reservation' })).toBeOnTheScreen();
});

test('an imported link that does not parse shows a toast instead of the browser', async () => {
    await openTrip([buildPendingFlight('https://[')]);

    await pressButton('Book: Air taxi');

    expect(screen.getByRole('alert')).toHaveTextContent(/This link can’t open here/);
});
