import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { pressButton, pressControl } from '../../../test/support/renderApp';
import { getPark } from '../../catalog/parks';

test('abbreviates millions of visitors', async () => {
    await renderParkGuide('Gateway Arch');

    expect(screen.getByText(/^\d\.\dM$/)).toBeOnTheScreen();
});

test('Mark visited stores a visit', async () => {
    const phone = await renderParkGuide('Kobuk Valley');

    await pressButton('Mark visited');

    expect((await phone.readRecords()).visits).toMatchObject([{ parkId: 'kova' }]);
});

test('Unmark removes the visit', async () => {
    const phone = await renderParkGuide('Kobuk Valley', {
        records: { visits: [buildVisit({ parkId: 'kova' })] },
    });

    await pressButton('Unmark');

    expect((await phone.readRecords()).visits).toEqual([]);
});

test('Plan a trip opens the trip editor with the park', async () => {
    await renderParkGuide('Kobuk Valley');

    await pressButton('Plan a trip');

    expect(screen.getByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
    expect(screen.getByText('Kobuk Valley')).toBeOnTheScreen();
});

test('a pressed section tab is selected', async () => {
    await renderParkGuide('Kobuk Valley');

    await pressControl('tab', 'Fees');

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Fees');
});

test('explains each empty section', async () => {
    const { hikes, drives, campgrounds } = getPark('kova').emptySections;

    await renderParkGuide('Kobuk Valley');

    for (const explanation of [hikes, drives, campgrounds]) {
        expect(screen.getByText(explanation!)).toBeOnTheScreen();
    }
});

test('a required reservation shows its area, dates, hours and price', async () => {
    await renderParkGuide('Haleakalā');

    expect(screen.getByText('Summit District at sunrise')).toBeOnTheScreen();
    expect(screen.getByText('Jan 1 – Dec 31, 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^3:00\sAM – 7:00\sAM$/)).toBeOnTheScreen();
    expect(screen.getByText('$1 per vehicle')).toBeOnTheScreen();
});

test('shows that the rules of the next year are not announced', async () => {
    await renderParkGuide('Arches');

    expect(screen.getByRole('link', { name: /2027 rules not announced yet/ })).toBeOnTheScreen();
});

test('Call the park dials its number', async () => {
    const phone = await renderParkGuide('Kobuk Valley');

    await pressButton(/Call the park/);

    expect(phone.system.openedUrls).toEqual([`tel:${getPark('kova').phone}`]);
});

test('Back returns from a nearby park to the previous one', async () => {
    await renderParkGuide('Kobuk Valley');
    await pressButton(/^Gates of the Arctic/);
    expect(screen.getByRole('heading', { name: 'Gates of the Arctic' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Kobuk Valley' })).toBeOnTheScreen();
});
