import { screen } from '@testing-library/react-native';
import { buildTrip, buildVisit } from '../../../test/support/builders';
import { flushUpdates, pressButton, pressControl } from '../../../test/support/renderApp';
import { tour, trip } from '../../../test/support/tripScenario';
import { renderTripDetail } from '../../../test/support/tripScreens';

const DURING_TRIP = '2027-07-18T16:00:00Z';
const AFTER_TRIP = '2027-07-22T16:00:00Z';

describe('tabs', () => {
    test('a trip in progress opens on Days', async () => {
        await renderTripDetail({ now: DURING_TRIP });
        expect(screen.getByRole('tab', { name: 'Days' })).toBeSelected();
    });

    test('a reminder shows its reservation first on Bookings', async () => {
        const phone = await renderTripDetail({ now: DURING_TRIP });
        await flushUpdates(() => phone.reminders.tapReminder(phone.reminders.pending[0]!));
        const [firstTicket] = screen.getAllByHintText('Edits this reservation');
        expect(firstTicket).toHaveTextContent(/Tram tour/);
    });
});

describe('calendar', () => {
    test('shows that the trip is on the calendar', async () => {
        await renderTripDetail();
        await pressButton('Add to calendar');
        expect(screen.getByRole('button', { name: 'On your calendar' })).toBeOnTheScreen();
    });

    test('reports a failed write', async () => {
        const phone = await renderTripDetail();
        phone.calendar.remainingWriteCount = 0;
        await pressButton('Add to calendar');
        expect(screen.getByText('Couldn’t update your calendar')).toBeOnTheScreen();
    });

    test('links to the system settings after a denial', async () => {
        const phone = await renderTripDetail({ calendar: 'deny' });
        await pressButton('Add to calendar');
        await pressButton('Open system settings');
        expect(phone.system.settingsOpenCount).toBe(1);
    });

    test('requests access again when the system still allows a prompt', async () => {
        const phone = await renderTripDetail({ calendar: 'grant' });
        jest.spyOn(phone.calendar, 'requestPermission').mockResolvedValueOnce('requestable');
        await pressButton('Add to calendar');
        await pressButton('Try again');
        expect(phone.calendar.listEvents()).toHaveLength(3);
    });
});

describe('after the trip', () => {
    test('Not now hides the prompt and keeps Mark visited', async () => {
        await renderTripDetail({ now: AFTER_TRIP });
        await pressButton('Not now');
        expect(screen.queryByText('Did you make it to Yosemite?')).not.toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Mark visited' })).toBeOnTheScreen();
    });

    test('Mark visited adds a return visit to a visited park', async () => {
        const visits = [buildVisit({ parkId: 'yose', visitedOn: '1974' })];
        const phone = await renderTripDetail({
            now: AFTER_TRIP,
            records: { trips: [trip], visits },
        });
        await pressButton('Mark visited');
        expect((await phone.readRecords()).visits).toMatchObject([
            { visitedOn: '1974', returnVisitDates: [trip.startDate] },
        ]);
    });
});

describe('road trip', () => {
    test('the next park starts on the end date', async () => {
        await renderTripDetail();
        await pressButton('Add next park');
        await pressButton('Kings Canyon');
        expect(screen.getByRole('button', { name: 'Start date, Jul 21, 2027' })).toBeOnTheScreen();
    });

    test('Back from a newly added stop shows the whole route', async () => {
        await renderTripDetail();
        await pressButton('Add next park');
        await pressButton('Kings Canyon');
        await pressButton('Save trip');
        await pressButton('Back');
        expect(screen.getByRole('heading', { name: 'Road trip · 2 stops' })).toBeOnTheScreen();
    });

    test('does not suggest a park that is already on the route', async () => {
        const previousTrip = buildTrip({
            parkId: 'kica',
            title: 'Kings Canyon',
            startDate: '2027-07-15',
            endDate: trip.startDate,
        });
        await renderTripDetail({ records: { trips: [previousTrip, trip] } });
        await pressButton('Add next park');
        const [nearestPark] = screen.getAllByRole('button', { name: /California/ });
        expect(nearestPark).toHaveTextContent(/^Sequoia/);
    });

    test('Next stop opens the following trip', async () => {
        const nextTrip = buildTrip({
            parkId: 'kica',
            title: 'Big trees',
            startDate: trip.endDate,
            endDate: '2027-07-24',
        });
        await renderTripDetail({ records: { trips: [trip, nextTrip] } });
        await pressButton('Next stop: Kings Canyon');
        expect(screen.getByRole('heading', { name: 'Big trees' })).toBeOnTheScreen();
    });
});

describe('sharing', () => {
    const records = { trips: [trip], reservations: [{ ...tour, confirmation: 'VFT-20931' }] };

    test('omits confirmation codes by default', async () => {
        const phone = await renderTripDetail({ records });
        await pressButton('Share trip');
        await pressButton('Share');
        expect(phone.system.sharedTexts).toEqual([expect.not.stringContaining('VFT-20931')]);
    });

    test('includes confirmation codes on request', async () => {
        const phone = await renderTripDetail({ records });
        await pressButton('Share trip');
        await pressControl('checkbox', 'Include confirmation codes');
        await pressButton('Share');
        expect(phone.system.sharedTexts).toEqual([expect.stringContaining('VFT-20931')]);
    });
});

test('the reminders banner opens the system settings', async () => {
    const phone = await renderTripDetail({ notifications: 'denied' });
    await pressButton('Reminders off — enable in Settings');
    expect(phone.system.settingsOpenCount).toBe(1);
});
