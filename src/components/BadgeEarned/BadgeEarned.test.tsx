import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip, buildVisit } from '../../../test/support/builders';
import {
    flushUpdates,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/support/renderApp';

async function openUnvisitedBadge() {
    const phone = await renderApp();
    await openTab('Passport');
    await pressButton('Yosemite · Not visited');
    return phone;
}

async function markReturnVisitFromTrip() {
    const trip = buildTrip({
        title: 'Winter break',
        parkId: 'yose',
        startDate: '2027-02-19',
        endDate: '2027-02-21',
    });
    const visit = buildVisit({ parkId: 'yose', visitedOn: '1974' });
    const phone = await renderApp({ records: { trips: [trip], visits: [visit] } });
    await openTab('Trips');
    await pressButton(/Winter break/);
    await pressButton('Mark visited');
    return phone;
}

test('shows the date and the progress after a park is marked', async () => {
    await openUnvisitedBadge();

    await pressButton('Mark visited');

    expect(screen.getByText('Visited · Mar 12, 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 of 63 · 2%')).toBeOnTheScreen();
});

test('plays one haptic for a double tap', async () => {
    const phone = await openUnvisitedBadge();
    const button = screen.getByRole('button', { name: 'Mark visited' });

    await flushUpdates(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    expect(phone.system.haptics.filter((kind) => kind === 'success')).toHaveLength(1);
});

test('does not open when the write fails', async () => {
    const phone = await openUnvisitedBadge();
    phone.storage.remainingWriteCount = 0;

    await pressButton('Mark visited');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.queryByText('Added to your passport')).not.toBeOnTheScreen();
});

test('presents a trip to a visited park as a return visit', async () => {
    await markReturnVisitFromTrip();

    expect(screen.getByText('Return visit added')).toBeOnTheScreen();
});

test('edits only the date that was just recorded', async () => {
    const phone = await markReturnVisitFromTrip();

    await pressButton('Edit date');
    await pressControl('tab', 'Day · 19');
    await pressControl('radio', 'Saturday, February 20');
    await pressButton('Save date');

    expect(screen.getByText('Visited · Feb 20, 2027')).toBeOnTheScreen();
    expect((await phone.readRecords()).visits).toMatchObject([
        { visitedOn: '1974', returnVisitDates: ['2027-02-20'] },
    ]);
});
