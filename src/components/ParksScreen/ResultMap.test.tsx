import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildVisit } from '../../../test/support/builders';
import {
    enterText,
    flushUpdates,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/support/renderApp';
import { MAP_MARKERS } from '../../catalog/map';
import { loadStrings } from '../../i18n/resources';

const SEARCH_LABEL = 'Search by park or state';

const openMap = () => pressControl('radio', 'Map');
const getMap = () => screen.getByRole('img', { name: /^Map of the United States/ });

async function tapMarker(parkId: string) {
    const { x, y } = MAP_MARKERS.find((marker) => marker.parkId === parkId)!;
    const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y }));
    await flushUpdates(() => fireGestureHandler(getByGestureTestId('parkMapTap'), events));
}

/** `pageIndex` counts from the left edge. */
async function scrollCarousel(pageIndex: number) {
    const carousel = screen.getByTestId('parkCarousel');
    const contentOffset = { x: carousel.props.snapToOffsets[pageIndex], y: 0 };
    await flushUpdates(() => fireEvent.scroll(carousel, { nativeEvent: { contentOffset } }));
}

test('draws only the parks that match the search', async () => {
    const visits = [buildVisit({ parkId: 'arch' }), buildVisit({ parkId: 'acad' })];
    await renderApp({ records: { visits } });
    await enterText(SEARCH_LABEL, 'Utah');

    await openMap();

    expect(getMap()).toHaveAccessibleName(/Parks shown: 5\. Visited: 1\./);
});

test('draws only the parks that pass the filters', async () => {
    await renderApp({ records: { visits: [buildVisit()] } });
    await openMap();

    await pressControl('checkbox', 'Not visited');

    expect(getMap()).toHaveAccessibleName(/Parks shown: 62\. Visited: 0\./);
});

test.each([
    ['sequ', /^Sequoia,/],
    ['kica', /^Kings Canyon,/],
    ['cany', /^Canyonlands,/],
])('a tap on the marker of %s shows its card', async (parkId, expectedName) => {
    await renderApp();
    await openMap();

    await tapMarker(parkId);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('scrolling the carousel selects the park on the map', async () => {
    await renderApp();
    await openMap();

    await scrollCarousel(2);

    expect(getMap()).toHaveTextContent(/Arches/);
});

test('the carousel starts at the right edge in Arabic', async () => {
    await renderApp({ device: { languageTags: ['ar'] } });
    await pressControl('radio', loadStrings('ar').parks.viewModes.map);

    await scrollCarousel(MAP_MARKERS.length - 3);

    expect(within(screen.getByRole('img')).getByText('Arches')).toBeOnTheScreen();
});

test('one button opens the map with large text', async () => {
    await renderApp({ device: { fontScale: 1.5 } });

    await pressButton('Map');

    expect(getMap()).toBeOnTheScreen();
});

test('selects the first result when the search excludes the selected park', async () => {
    await renderApp();
    await openMap();
    await tapMarker('yose');

    await enterText(SEARCH_LABEL, 'Utah');

    expect(getMap()).toHaveTextContent(/Arches/);
});

test.each([
    ['Most visited', /Great Smoky Mountains/],
    ['State', /Denali/],
])('starts at the first park of the sort order "%s"', async (sortLabel, expectedName) => {
    await renderApp();
    await pressButton('Sort by: A–Z');
    await pressControl('radio', sortLabel);

    await openMap();

    expect(getMap()).toHaveTextContent(expectedName);
});
