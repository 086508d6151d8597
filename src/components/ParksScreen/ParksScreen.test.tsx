import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import * as parkImages from '../../catalog/parkImages';
import { PARKS } from '../../catalog/parks';
import type { Park } from '../../domain/park';
import { selectSearchIndex } from '../../store/parks.selectors';

const SEARCH_LABEL = 'Search by park or state';

function getListedNames(): string[] {
    return screen
        .queryAllByLabelText(/, Reservation: /)
        .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

// A recycled card keeps its index in the element tree, so the names are compared as sets.
function expectListedParks(isExpected: (park: Park) => boolean) {
    expect(new Set(getListedNames())).toEqual(
        new Set(PARKS.filter(isExpected).map(({ name }) => name)),
    );
}

afterEach(() => jest.restoreAllMocks());

test('names a card by its park, states, visit and reservation status', async () => {
    await renderApp({ records: { visits: [buildVisit({ parkId: 'arch' })] } });

    expect(
        screen.getByLabelText('Arches, Utah, Visited, Reservation: Dropped in 2026'),
    ).toBeOnTheScreen();
});

describe('search', () => {
    test('does not read the index at start-up', async () => {
        selectSearchIndex.resetDependencyRecomputations();

        await renderApp();

        expect(selectSearchIndex.dependencyRecomputations()).toBe(0);
    });

    test('shows the name of the matching hike', async () => {
        await renderApp();

        await enterText(SEARCH_LABEL, 'half dome');

        expect(screen.getByRole('button', { name: /^Yosemite/ })).toHaveTextContent(
            /Hike: Half Dome/,
        );
    });

    test('renders only the cards whose content changed', async () => {
        await renderApp();
        const getParkImage = jest.spyOn(parkImages, 'getParkImage');

        await enterText(SEARCH_LABEL, 'Washington');

        // Three parks match by state. Isle Royale gains a line for its Washington Creek campground.
        expect(getListedNames()).toHaveLength(4);
        expect(getParkImage.mock.calls).toEqual([['isro', 'card']]);
    });
});

describe('filters', () => {
    test('the Not visited chip hides visited parks', async () => {
        await renderApp({ records: { visits: [buildVisit({ parkId: 'arch' })] } });

        await pressControl('checkbox', 'Not visited');

        expectListedParks(({ id }) => id !== 'arch');
    });

    test('the Month chip lists the parks that are best in the chosen month', async () => {
        await renderApp();

        await pressButton('Month');
        await pressControl('checkbox', 'January');

        expectListedParks(({ bestMonths }) => bestMonths.includes(1));
    });

    test('the sheet combines filters', async () => {
        await renderApp();

        await pressButton('Filter and sort');
        await pressControl('switch', 'Reservation needed');
        await pressControl('checkbox', 'Caves');
        await pressButton('Show 1 park');

        expect(getListedNames()).toEqual(['Carlsbad Caverns']);
    });

    test('the filter button states the number of active filters', async () => {
        await renderApp();

        await pressControl('checkbox', 'Reservation needed');
        await pressControl('checkbox', 'Not visited');

        expect(screen.getByRole('button', { name: /2 filters on/ })).toBeOnTheScreen();
    });

    test('Clear all removes the filters', async () => {
        await renderApp();
        await pressControl('checkbox', 'Reservation needed');
        await pressButton(/^Filter and sort/);

        await pressButton('Clear all');

        expect(screen.getByRole('button', { name: 'Show 63 parks' })).toBeOnTheScreen();
    });
});

describe('categories', () => {
    test('a category card lists its parks', async () => {
        await renderApp();

        await pressButton(/^Caves, /);

        expectListedParks(({ activities }) => activities.includes('caves'));
    });

    test('the chip of a category removes its filter', async () => {
        await renderApp();
        await pressButton(/^Free to enter, /);

        await pressControl('checkbox', 'Free to enter');

        expect(screen.getByText('All 63 parks')).toBeOnTheScreen();
    });
});

describe('without results', () => {
    beforeEach(async () => {
        await renderApp();
        await enterText(SEARCH_LABEL, 'Alaska');
        await pressControl('checkbox', 'Reservation needed');
    });

    test('names the query and the number of filters', () => {
        expect(screen.getByText(/^Nothing for “Alaska” with 1 filter\./)).toBeOnTheScreen();
    });

    test('Clear filters removes both the query and the filters', async () => {
        await pressButton('Clear filters');

        expect(screen.getByText('All 63 parks')).toBeOnTheScreen();
    });
});
