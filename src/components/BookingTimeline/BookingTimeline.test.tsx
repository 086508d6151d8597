import { screen } from '@testing-library/react-native';
import { buildComputedBooking, HALF_DOME, UPPER_PINES } from '../../../test/support/bookings';
import { buildTrip } from '../../../test/support/builders';
import type { PhoneOptions } from '../../../test/support/phone';
import {
    openTab,
    pickValue,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/support/renderApp';
import { getBookingRule } from '../../catalog/bookingRules';
import type { Reservation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';

const yosemiteTrip = buildTrip();

async function openTrip(trip: Trip, reservations: Reservation[] = [], options: PhoneOptions = {}) {
    const phone = await renderApp({ records: { trips: [trip], reservations }, ...options });
    await openTab('Trips');
    await pressButton(new RegExp(trip.title));
    return phone;
}

test('shows the next opening in the time of the user and of the booking site', async () => {
    await openTrip(yosemiteTrip, [], {
        device: { timeZone: 'Europe/Berlin', is24HourClock: true },
    });
    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(screen.getByText('07:00')).toBeOnTheScreen();
});

test('one tap on Remind me schedules the booking reminders', async () => {
    const phone = await openTrip(yosemiteTrip);
    await pressButton('Remind me: Upper Pines Campground');
    expect(phone.reminders.pending).toHaveLength(3);
});

test('Undo cancels the reminders', async () => {
    const phone = await openTrip(yosemiteTrip);
    await pressButton('Remind me: Upper Pines Campground');
    await pressButton('Undo');
    expect(phone.reminders.pending).toEqual([]);
});

test.each(['Back', 'Edit trip'])('leaving by %s dismisses the Undo toast', async (buttonName) => {
    await openTrip(yosemiteTrip);
    await pressButton('Remind me: Upper Pines Campground');
    await pressButton(buttonName);
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('shows that reminders are off when permission is denied', async () => {
    await openTrip(yosemiteTrip, [], { notifications: 'denied' });
    await pressButton('Remind me: Upper Pines Campground');
    expect(screen.getByText('Saved, but reminders are off')).toBeOnTheScreen();
});

test('reports a failed write', async () => {
    const phone = await openTrip(yosemiteTrip);
    phone.storage.remainingWriteCount = 0;
    await pressButton('Remind me: Upper Pines Campground');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});

test('Show all reveals the remaining bookings', async () => {
    await openTrip(yosemiteTrip);
    expect(screen.queryByText(/^Camp 4/)).toBeNull();
    await pressButton(/^Show all/);
    expect(screen.getByText(/^Camp 4/)).toBeOnTheScreen();
});

test('sets the reminder of a one-day booking for the selected trip day', async () => {
    const phone = await openTrip(buildTrip({ parkId: 'arch', title: 'Moab weekend' }));
    await pressButton(/^Fiery Furnace/);
    await pressControl('radio', 'Mon, Jul 19');
    await pressButton('Remind me');
    expect((await phone.readRecords()).reservations).toMatchObject([
        { tripDayIndex: 2, opensOn: '2027-07-12' },
    ]);
});

test('Apply opens the booking site of an open lottery', async () => {
    await openTrip(yosemiteTrip);
    await pressButton('Apply: Half Dome');
    expect(screen.getByTestId('webView').props.url).toBe(
        'https://www.recreation.gov/permits/234652',
    );
});

test('shows that a trip in a reservation season has no timed entry', async () => {
    await openTrip(buildTrip({ parkId: 'hale', title: 'Maui' }));
    expect(screen.getByText('You have no timed entry reservation yet')).toBeOnTheScreen();
});

test('a booked timed entry replaces the notice of unannounced rules', async () => {
    const trip = buildTrip({ parkId: 'acad' });
    await openTrip(trip, [
        buildComputedBooking('acad-cadillac-summit-road', trip, { confirmation: 'A1' }),
    ]);
    expect(screen.getByText('You have a timed entry reservation')).toBeOnTheScreen();
    expect(screen.queryByText(/aren’t announced yet/)).not.toBeOnTheScreen();
});

test('a timed entry for one of two areas keeps the rules of the notice', async () => {
    const trip = buildTrip({ parkId: 'romo' });
    await openTrip(trip, [buildComputedBooking('romo-timed-entry', trip, { confirmation: 'A1' })]);
    expect(screen.getByText(/aren’t announced yet/)).toBeOnTheScreen();
});

test('shows that the rules are not announced for a park that needed no reservation', async () => {
    await openTrip(yosemiteTrip);
    expect(screen.getByText('Entry rules for 2027 aren’t announced yet')).toBeOnTheScreen();
});

test('the check date of a collapsed row links to its official page', async () => {
    await openTrip(yosemiteTrip);
    await pressControl('link', 'Checked Dec 26, 2026 · Official page: Half Dome');
    expect(screen.getByTestId('webView').props.url).toBe(getBookingRule(HALF_DOME).officialUrl);
});

test('explains a reminder whose rule no longer applies', async () => {
    const booking = buildComputedBooking(UPPER_PINES, yosemiteTrip);
    await openTrip({ ...yosemiteTrip, parkId: 'zion' }, [booking]);
    expect(screen.getByText(/^Upper Pines Campground .* reminders are paused/)).toBeOnTheScreen();
});

describe('after the trip moves away from a confirmed booking', () => {
    async function moveConfirmedTrip(trip: Trip, ruleId: string) {
        const phone = await openTrip(trip, [
            buildComputedBooking(ruleId, trip, { confirmation: 'A1' }),
        ]);
        await pressButton('Edit trip');
        await pickValue(phone, /^Start date/, '2027-09-17');
        await pressButton('Save trip');
    }

    test('shows that the timed entry is missing', async () => {
        await moveConfirmedTrip(buildTrip({ parkId: 'acad' }), 'acad-cadillac-summit-road');
        expect(screen.getByText('You have no timed entry reservation yet')).toBeOnTheScreen();
    });

    test('offers a reminder for the campground again', async () => {
        await moveConfirmedTrip(yosemiteTrip, UPPER_PINES);
        expect(
            screen.getByRole('button', { name: 'Remind me: Upper Pines Campground' }),
        ).toBeOnTheScreen();
    });
});

test('shows the closure note of a closed campground', async () => {
    await openTrip(buildTrip({ parkId: 'mora' }));
    await pressButton(/^Show all/);
    expect(screen.getAllByText(/^Closed for rebuilding in 2026/)[0]).toBeOnTheScreen();
});

test('does not label a closed campground as open after its sale date', async () => {
    await openTrip(buildTrip({ parkId: 'mora' }));
    await pressButton(/^Show all/);
    expect(screen.getByText('Closed when last checked')).toBeOnTheScreen();
});

test('shows the year of a source that is older than its check', async () => {
    await openTrip(buildTrip({ parkId: 'hosp', startDate: '2027-11-10', endDate: '2027-11-12' }));
    expect(screen.getByText(/^Checked Dec 26, 2026 · Source from 2024/)).toBeOnTheScreen();
});
