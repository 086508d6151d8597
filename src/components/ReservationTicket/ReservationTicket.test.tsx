import { screen } from '@testing-library/react-native';
import { buildReservation } from '../../../test/support/builders';
import type { PhoneOptions } from '../../../test/support/phone';
import { flushUpdates, pressButton } from '../../../test/support/renderApp';
import { toPacificTime, trip } from '../../../test/support/tripScenario';
import { renderTripDetail } from '../../../test/support/tripScreens';
import type { Reservation } from '../../domain/reservation';

// Kobuk Valley has no booking rules, so the timeline repeats none of the ticket's texts.
const remoteTrip = { ...trip, parkId: 'kova' };
const opensAt = toPacificTime('2027-03-15T07:00');

function renderTicket(fields: Partial<Reservation>, options: PhoneOptions = {}) {
    const reservations = [buildReservation(remoteTrip, { name: 'Air taxi', ...fields })];
    return renderTripDetail({ records: { trips: [remoteTrip], reservations }, ...options });
}

test('copies the confirmation code', async () => {
    const phone = await renderTicket({ confirmation: 'VFT-20931' });
    await pressButton('Copy confirmation code VFT-20931');
    expect(phone.system.clipboardText).toBe('VFT-20931');
});

test('Add confirmation code opens the editor with the code field focused', async () => {
    await renderTicket({ confirmation: '' });
    await pressButton('Add confirmation code');
    expect(screen.getByLabelText('Confirmation code')).toHaveProp('autoFocus', true);
});

test('shows a zone that differs from the device zone', async () => {
    await renderTicket({ at: { dateTime: '2027-07-18T14:00', timeZone: 'America/Anchorage' } });
    expect(screen.getByText('AKDT')).toBeOnTheScreen();
});

test('marks a time outside the dates of the trip', async () => {
    await renderTicket({ at: toPacificTime('2027-08-01T14:00') });
    expect(screen.getByText('Outside this trip’s dates')).toBeOnTheScreen();
});

test('shows that booking is open from the opening minute', async () => {
    const phone = await renderTicket({ opensAt });
    phone.clock.advanceTo('2027-03-15T14:00:00Z');
    await flushUpdates(() => phone.device.enterForeground());
    expect(screen.getByText('Open now')).toBeOnTheScreen();
});

test('describes an estimated opening as expected', async () => {
    await renderTicket({ opensAt, isEstimate: true });
    expect(screen.getByText('Expected in 3 days')).toBeOnTheScreen();
});

test('a confirmed reservation is no longer to book', async () => {
    await renderTicket({ opensAt, confirmation: 'VFT-20931' });
    expect(screen.queryByText('To book')).not.toBeOnTheScreen();
});

test('Book shows the stored link when offline', async () => {
    await renderTicket({ opensAt, url: 'https://example.com/air-taxi' }, { isOnline: false });
    await pressButton('Book: Air taxi');
    expect(screen.getByText(/example\.com\/air-taxi/)).toBeOnTheScreen();
});
