import { screen } from '@testing-library/react-native';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { pressButton } from '../../../test/support/renderApp';

test('a pressed month shows its figures in the units of the device', async () => {
    await renderParkGuide('Kobuk Valley', {
        device: { distanceUnits: 'metric', temperatureUnits: 'metric' },
    });

    await pressButton(/^January/);

    expect(screen.getByText('High -16°C · Low -22°C')).toBeOnTheScreen();
    expect(screen.getByText('Precipitation 36 mm')).toBeOnTheScreen();
});

test('the accessibility label of a month contains every fact', async () => {
    await renderParkGuide('Kobuk Valley');

    expect(screen.getByRole('button', { name: /^August/ })).toHaveAccessibleName(
        'August · Best time · Peak crowds · High 55°F · Low 44°F · Precipitation 5.34 in · 2,030 visitors',
    );
});

test('Next month continues from December to January', async () => {
    await renderParkGuide('Kobuk Valley', { now: '2027-12-15T18:00:00.000Z' });

    await pressButton('Next month');

    expect(screen.getByRole('button', { name: /^January/ })).toBeSelected();
});

test('large text shows 12 rows', async () => {
    await renderParkGuide('Kobuk Valley', { device: { fontScale: 2 } });

    expect(screen.getAllByText(/^High .+ · Low /)).toHaveLength(12);
});

test('names the weather station and its elevation', async () => {
    await renderParkGuide('Gates of the Arctic');

    expect(
        screen.getByText(/Weather station: Bettles Airport, elevation \d+ ft/),
    ).toBeOnTheScreen();
});

test('shows that the weather of a park without a station is an estimate', async () => {
    await renderParkGuide('Kobuk Valley');

    expect(screen.getByText(/model estimate/)).toBeOnTheScreen();
});
