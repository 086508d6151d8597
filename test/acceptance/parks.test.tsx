import { fireEvent, screen } from '@testing-library/react-native';
import {
    enterText,
    flushUpdates,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../support/renderApp';

function getListedParkNames() {
    return screen
        .getAllByLabelText(/, Reservation: /)
        .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

async function openPark(name: string) {
    await enterText('Search by park or state', name);
    await pressButton(new RegExp(`^${name}, `));
}

test('1. a fresh install in airplane mode lists 63 parks, with hikes and fees', async () => {
    await renderApp({ isOnline: false });
    expect(new Set(getListedParkNames()).size).toBe(63);

    await openPark('Yosemite');
    expect(screen.getByText('Lower Yosemite Fall')).toBeOnTheScreen();
    expect(screen.getByText('Entrance fees')).toBeOnTheScreen();
    expect(screen.getByText('$30')).toBeOnTheScreen();
});

test('2. a fresh passport shows "0 of 63" and 63 greyed badges', async () => {
    await renderApp();
    await openTab('Passport');
    expect(screen.getByLabelText(/^0 of 63/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/ · Not visited$/)).toHaveLength(63);
});

test('3. Mark visited ticks the list and shows "1 of 63" in the passport', async () => {
    await renderApp();
    await openPark('Arches');
    await pressButton('Mark visited');
    await pressButton('Done');
    await pressButton('Back');
    expect(screen.getByLabelText(/^Arches, Utah, Visited, /)).toBeOnTheScreen();

    await openTab('Passport');
    expect(screen.getByLabelText(/^1 of 63/)).toBeOnTheScreen();
});

test('9. Reserve shows "Needs a connection" offline', async () => {
    await renderApp({ isOnline: false });
    await openPark('Yosemite');
    await flushUpdates(() => fireEvent.press(screen.getByLabelText('Reserve')));
    expect(screen.getByRole('heading', { name: 'Needs a connection' })).toBeOnTheScreen();
    expect(screen.getByText(/recreation\.gov\/camping\/gateways\/2991/)).toBeOnTheScreen();
});

test('12. the filter "Reservation needed" lists only parks that require one', async () => {
    await renderApp();
    await pressControl('checkbox', 'Reservation needed');
    expect(getListedParkNames().sort()).toEqual([
        'Acadia',
        'Carlsbad Caverns',
        'Haleakalā',
        'Redwood',
        'Rocky Mountain',
    ]);
});
