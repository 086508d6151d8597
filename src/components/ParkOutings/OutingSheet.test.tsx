import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/support/builders';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { pressButton } from '../../../test/support/renderApp';
import { getPark } from '../../catalog/parks';

const HIKE = getPark('romo').hikes.find(({ name }) => name === 'Flattop Mountain')!;

test('a hike shows its route and elevation gain', async () => {
    await renderParkGuide('Rocky Mountain');

    await pressButton(/Flattop Mountain/);

    expect(screen.getByText('Out and back')).toBeOnTheScreen();
    expect(screen.getByText('2,849 ft')).toBeOnTheScreen();
});

test('the evidence row opens the source', async () => {
    await renderParkGuide('Rocky Mountain');
    await pressButton(/Flattop Mountain/);

    await pressButton(/From an official source/);

    expect(screen.getByTestId('webView')).toHaveProp('url', HIKE.sourceUrl);
});

test('a drive shows its vehicle limits', async () => {
    await renderParkGuide('Rocky Mountain');

    await pressButton(/^Old Fall River Road/);

    expect(screen.getByText('Up to 25 ft (7.6 m); no trailers')).toBeOnTheScreen();
});

test('Add to a trip plans the hike', async () => {
    const phone = await renderParkGuide('Rocky Mountain', {
        records: { trips: [buildTrip({ parkId: 'romo' })] },
    });
    await pressButton(/Flattop Mountain/);

    await pressButton('Add to a trip');
    await pressButton(/Jul 17/);

    expect((await phone.readRecords()).planItems).toMatchObject([
        { kind: 'hike', catalogId: HIKE.id, dayIndex: 0 },
    ]);
});
