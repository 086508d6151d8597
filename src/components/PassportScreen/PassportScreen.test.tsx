import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildTrip, buildVisit } from '../../../test/support/builders';
import {
    flushUpdates,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/support/renderApp';
import { MAP_MARKERS } from '../../catalog/map';
import type { ChangeSet } from '../../domain/changeSet';

const VISITS = [
    buildVisit({ parkId: 'arch', visitedOn: '1974' }),
    buildVisit({ parkId: 'dena', visitedOn: '2026-07' }),
];

async function openPassport(records?: ChangeSet) {
    await renderApp({ records });
    await openTab('Passport');
}

function listBadgeLabels(pattern: RegExp): string[] {
    return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

test('shows 0 of 63 and 63 unvisited badges on a new install', async () => {
    await openPassport();

    expect(screen.getByLabelText('0 of 63')).toBeOnTheScreen();
    expect(listBadgeLabels(/ · Not visited$/)).toHaveLength(63);
});

test('shows the percentage and the remaining count', async () => {
    await openPassport({ visits: VISITS });

    expect(screen.getByText('3%')).toBeOnTheScreen();
    expect(screen.getByText('61')).toBeOnTheScreen();
});

test('names the next trip that has not started', async () => {
    const pastTrip = buildTrip({ parkId: 'zion', startDate: '2026-05-01', endDate: '2026-05-02' });
    await openPassport({
        trips: [pastTrip, buildTrip({ parkId: 'yose', startDate: '2027-07-17' })],
    });

    expect(screen.getByText('Next up: Yosemite, Jul 17')).toBeOnTheScreen();
});

test('hides the unvisited badges under the Visited filter', async () => {
    await openPassport({ visits: VISITS });

    await pressControl('radio', 'Visited 2');

    expect(listBadgeLabels(/ · Not visited$/)).toEqual([]);
});

test('sorts the grid by the newest visit', async () => {
    await openPassport({ visits: VISITS });

    await pressButton('Sort badges: A–Z');
    await pressControl('radio', 'Newest first');

    // The latest badges precede the grid.
    expect(listBadgeLabels(/ · Visited/).slice(VISITS.length)).toEqual([
        'Denali · Visited · July 2026',
        'Arches · Visited · 1974',
    ]);
});

test('filters the grid by a pressed region', async () => {
    await openPassport({ visits: VISITS });

    await pressButton('Alaska · 1 of 8');

    expect(listBadgeLabels(/ · Not visited$/)).toHaveLength(7);
});

test('opens the badge of a park that is tapped on the map', async () => {
    await openPassport();
    const { x, y } = MAP_MARKERS.find(({ parkId }) => parkId === 'acad')!;
    const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y }));

    await flushUpdates(() => fireGestureHandler(getByGestureTestId('parkMapTap'), events));

    expect(screen.getByText('Maine · Not visited yet')).toBeOnTheScreen();
});
