import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { buildPlanItem, buildReservation, buildTrip } from '../../../test/support/builders';
import { buildPlannedHike } from '../../../test/support/dayPlans';
import {
    flushUpdates,
    openTab,
    pickValue,
    pressButton,
    pressControl,
} from '../../../test/support/renderApp';
import { renderTripDetail } from '../../../test/support/tripScreens';
import type { ChangeSet } from '../../domain/changeSet';

const ROW_HEIGHT = 70;
const trip = buildTrip();
const notes = ['Swim', 'Picnic'].map((name, sortIndex) => buildPlanItem(trip, { name, sortIndex }));

async function renderDays(records: ChangeSet = {}) {
    const phone = await renderTripDetail({
        records: { trips: [trip], ...records },
        device: { timeZone: 'Europe/Berlin' },
    });
    await openTab('Days');
    return phone;
}

function listNoteNames() {
    return screen.getAllByText(/^(Swim|Picnic)$/).map(({ props }) => props.children);
}

async function dragFirstRowDown() {
    for (const handle of screen.getAllByRole('button', { name: /^Reorder/ })) {
        fireEvent(handle, 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
    }
    await flushUpdates();
    const { gesture } = screen.UNSAFE_getAllByType(GestureDetector)[0]!.props;
    await flushUpdates(() =>
        fireGestureHandler(gesture, [
            { translationY: 0 },
            { translationY: 10 },
            { translationY: ROW_HEIGHT },
        ]),
    );
    await flushUpdates(() => jest.advanceTimersByTime(500));
}

test('shows the sun, moon and temperatures of the selected day in park time', async () => {
    await renderDays();
    await pressControl('radio', 'Sunday, July 18');
    for (const text of [
        'Park time (PDT)',
        '5:50 AM',
        '14 h 28 min',
        '8:18 PM',
        /^Full moon/,
        'High 89°F · Low 57°F',
    ]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test.each([
    ['gaar', '2027-06-21', 'Midnight sun'],
    ['gaar', '2027-12-21', 'Polar night'],
    ['dena', '2027-06-21', 'After midnight'],
])('%s on %s shows "%s"', async (parkId, date, text) => {
    await renderDays({ trips: [{ ...trip, parkId, startDate: date, endDate: date }] });
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a 60-day trip in progress opens on today', async () => {
    await renderTripDetail({
        records: { trips: [{ ...trip, startDate: '2027-02-01', endDate: '2027-04-01' }] },
    });
    expect(screen.getByRole('radio', { name: 'Friday, March 12 · Today' })).toBeChecked();
});

test('shows a reservation at its park time', async () => {
    const at = { dateTime: '2027-07-18T01:00', timeZone: 'Europe/Berlin' };
    await renderDays({ reservations: [buildReservation(trip, { at })] });
    expect(screen.getByRole('button', { name: /Valley Floor Tour/ })).toBeOnTheScreen();
    expect(screen.getByText('4:00 PM')).toBeOnTheScreen();
});

test('adds a drive to the selected day', async () => {
    await renderDays();
    await pressControl('radio', 'Monday, July 19');
    await pressButton('Add a hike or drive');
    await pressControl('radio', 'Drives');
    await pressButton('Tioga Road');
    expect(screen.getByRole('radio', { name: 'Monday, July 19 · 1 plan' })).toBeChecked();
    expect(screen.getByText('Tioga Road')).toBeOnTheScreen();
});

test('warns about a hike that ends after sunset', async () => {
    await renderDays({
        planItems: [buildPlannedHike(trip, 'Sentinel Dome', { startTime: '19:30' })],
    });
    expect(screen.getByText('Likely ends after sunset. Bring a headlamp.')).toBeOnTheScreen();
});

test('shows a hike by name after the trip has changed park', async () => {
    await renderDays({
        trips: [{ ...trip, parkId: 'zion' }],
        planItems: [buildPlannedHike(trip, 'Half Dome')],
    });
    expect(screen.getByRole('button', { name: 'Half Dome' })).toHaveTextContent(
        /Not in this park’s guide/,
    );
});

test('dragging a row changes the order', async () => {
    await renderDays({ planItems: notes });
    await dragFirstRowDown();
    expect(listNoteNames()).toEqual(['Picnic', 'Swim']);
});

test('a drag that fails to save restores the order', async () => {
    const phone = await renderDays({ planItems: notes });
    phone.storage.remainingWriteCount = 0;
    await dragFirstRowDown();
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(listNoteNames()).toEqual(['Swim', 'Picnic']);
});

test('a screen reader action changes the order', async () => {
    await renderDays({ planItems: notes });
    const handle = screen.getByRole('button', { name: 'Reorder: Picnic' });
    await flushUpdates(() =>
        fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
    );
    expect(listNoteNames()).toEqual(['Picnic', 'Swim']);
});

test('an item of a removed day can be moved to a remaining day', async () => {
    const phone = await renderDays({ planItems: [buildPlanItem(trip, { dayIndex: 4 })] });
    await pressControl('radio', /^Wednesday, July 21/);
    await pressButton('Edit trip');
    await pickValue(phone, /^End date/, '2027-07-18');
    await pressButton('Save trip');
    await pressButton('Move to Sun, Jul 18, Picnic');
    expect(screen.getByRole('radio', { name: 'Sunday, July 18 · 1 plan' })).toBeChecked();
    expect(screen.queryByText('Needs a new day')).toBeNull();
});
