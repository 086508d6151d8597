import { screen } from '@testing-library/react-native';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { pressButton } from '../../../test/support/renderApp';
import { getPark, PARKS } from '../../catalog/parks';
import type { Campground } from '../../domain/park';

const { campgrounds } = getPark('yose');

test('See all shows the remaining campgrounds', async () => {
    const lastName = campgrounds.at(-1)!.name;
    await renderParkGuide('Yosemite');
    expect(screen.queryByText(lastName)).toBeNull();

    await pressButton(`See all ${campgrounds.length}`);

    expect(screen.getByText(lastName)).toBeOnTheScreen();
});

test('Reserve opens the page of the campground', async () => {
    const { name, reserveUrl } = campgrounds[0]!;
    await renderParkGuide('Yosemite');

    await pressButton(`Reserve: ${name}`);

    expect(screen.getByTestId('webView')).toHaveProp('url', reserveUrl);
});

test('omits an unknown site count', async () => {
    await renderParkGuide('Isle Royale');

    expect(screen.getByText('Backcountry · Mid-April to October')).toBeOnTheScreen();
});

test('a closed campground shows Closed instead of Reserve', async () => {
    const isClosedWithLink = ({ isClosed, reserveUrl }: Campground) => isClosed && reserveUrl;
    const park = PARKS.find(
        (candidate) =>
            candidate.campgrounds.length > 4 && candidate.campgrounds.some(isClosedWithLink),
    )!;
    const { name } = park.campgrounds.find(isClosedWithLink)!;
    await renderParkGuide(park.name);

    await pressButton(/^See all/);

    expect(screen.getAllByText('Closed')).not.toHaveLength(0);
    expect(screen.queryByRole('button', { name: `Reserve: ${name}` })).toBeNull();
});

describe('season', () => {
    test('is translated in a language that the guide lacks', async () => {
        await renderParkGuide('Arches', { device: { languageTags: ['fr-FR'] } });

        expect(screen.queryAllByText(/· Toute l’année$/)).not.toHaveLength(0);
    });

    test('prefers the translation of the guide', async () => {
        await renderParkGuide('Isle Royale', { device: { languageTags: ['de-DE'] } });

        expect(screen.queryAllByText(/· Mitte April bis Oktober$/)).not.toHaveLength(0);
    });
});
