import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import {
    enterText,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/support/renderApp';
import type { Visit } from '../../domain/visit';

async function openAddVisits(visits: Visit[] = []) {
    const phone = await renderApp({ records: { visits } });
    await openTab('Passport');
    await pressButton('Add visit');
    return phone;
}

const togglePark = (name: string) => pressControl('checkbox', new RegExp(`^${name} · `));

async function saveYear(year: string) {
    await pressControl('radio', year);
    await pressButton('Save date');
}

test('stores the parks of several searches, each with its optional date', async () => {
    const phone = await openAddVisits();

    await togglePark('Acadia');
    await enterText('Park or state', 'utah');
    await togglePark('Zion');
    await pressButton('Add date · Zion');
    await saveYear('2021');
    await pressButton('Add 2 visits');

    expect((await phone.readRecords()).visits).toMatchObject([
        { parkId: 'acad', visitedOn: null },
        { parkId: 'zion', visitedOn: '2021' },
    ]);
});

test('selects a park when its date is saved', async () => {
    await openAddVisits();

    await pressButton('Add date · Zion');
    await saveYear('2021');

    expect(screen.getByRole('checkbox', { name: 'Zion · 2021' })).toBeChecked();
});

test('opens the date picker at the decade of the previous date', async () => {
    await openAddVisits();
    await pressButton('Add date · Arches');
    await pressControl('radio', '1980s');
    await saveYear('1987');

    await pressButton('Add date · Zion');

    expect(screen.getByRole('radio', { name: '1980s' })).toBeChecked();
});

test('shows one summary for several parks, then the passport', async () => {
    await openAddVisits();
    await togglePark('Acadia');
    await togglePark('Zion');

    await pressButton('Add 2 visits');
    expect(screen.getByRole('heading', { name: '2 new badges' })).toBeOnTheScreen();
    await pressButton('Done');

    expect(screen.getByLabelText('2 of 63')).toBeOnTheScreen();
});

test('disables saving when the only park is deselected', async () => {
    await openAddVisits();

    await togglePark('Acadia');
    await togglePark('Acadia');

    expect(screen.getByRole('button', { name: 'Select parks' })).toBeDisabled();
});

test('adds a return visit to a visited park', async () => {
    const phone = await openAddVisits([buildVisit({ parkId: 'arch', visitedOn: '1974' })]);

    await togglePark('Arches');
    await saveYear('2021');
    await pressButton('Add 1 visit');

    expect(screen.getByText('Return visit added')).toBeOnTheScreen();
    expect((await phone.readRecords()).visits).toMatchObject([
        { visitedOn: '1974', returnVisitDates: ['2021'] },
    ]);
});

test('asks before it discards a selection', async () => {
    await openAddVisits();
    await togglePark('Acadia');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the selection when the write fails', async () => {
    const phone = await openAddVisits();
    phone.storage.remainingWriteCount = 0;
    await togglePark('Acadia');

    await pressButton('Add 1 visit');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Acadia · Maine' })).toBeChecked();
});
