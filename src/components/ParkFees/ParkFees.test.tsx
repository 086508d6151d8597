import { screen } from '@testing-library/react-native';
import { renderParkGuide } from '../../../test/support/parkGuide';

test('a per-person park shows no vehicle rate and is not called free', async () => {
    await renderParkGuide('Isle Royale');

    expect(screen.getByText('$7 per person')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Vehicle|Free|Free to enter|\$0)$/)).toBeNull();
});

test('a free park offers no pass', async () => {
    await renderParkGuide('Kobuk Valley');

    expect(screen.getByText('Free to enter')).toBeOnTheScreen();
    expect(screen.queryByText(/annual pass/)).toBeNull();
});

test.each([
    ['an off-season rate', 'Crater Lake', 'Off-season: Nov 1 – May 14'],
    ['the one-day rates', 'Rocky Mountain', 'Vehicle $30 · Person $15 · Motorcycle $25'],
    ['the nonresident fee', 'Everglades', 'Extra fee for non-US residents'],
    ['the parking tag', 'Great Smoky Mountains', 'Parking tag needed'],
])('shows %s of %s', async (_description, parkName, expectedText) => {
    await renderParkGuide(parkName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('omits the nonresident fee where it does not apply', async () => {
    await renderParkGuide('Arches');

    expect(screen.queryByText('Extra fee for non-US residents')).toBeNull();
});
