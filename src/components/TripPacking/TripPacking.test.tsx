import { screen } from '@testing-library/react-native';
import { buildPackingItem, buildTrip } from '../../../test/support/builders';
import { openTab, pressButton, pressControl } from '../../../test/support/renderApp';
import { renderTripDetail } from '../../../test/support/tripScreens';
import type { PackingItem } from '../../domain/packingItem';
import * as textModule from '../Text/Text';

const trip = buildTrip();

async function renderPacking(packingItems: PackingItem[] = []) {
    const phone = await renderTripDetail({ records: { trips: [trip], packingItems } });
    await openTab('Packing');
    return phone;
}

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

afterEach(() => jest.restoreAllMocks());

test('shows a suggestion with its reason', async () => {
    await renderPacking();
    expect(getCheckbox('Sun hat')).toHaveTextContent(/Hot days/);
});

test('a packed item keeps its reason, so that its row keeps its height', async () => {
    await renderPacking([buildPackingItem(trip, { suggestionId: 'sun_hat', isPacked: true })]);
    expect(getCheckbox('Sun hat')).toHaveTextContent(/Hot days/);
});

test('a suggestion for every trip shows only its name', async () => {
    await renderPacking();
    expect(getCheckbox('Photo ID')).toHaveTextContent('Photo ID', { exact: true });
});

test('checking an item advances the progress', async () => {
    await renderPacking();
    await pressControl('checkbox', 'Sun hat');
    expect(getCheckbox('Sun hat')).toBeChecked();
    expect(screen.getByText('1 of 9 packed')).toBeOnTheScreen();
});

test('checking an item renders only its row and the progress', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await renderPacking();
    renderText.mockClear();
    await pressControl('checkbox', 'Sun hat');
    expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([
        '1 of 9 packed',
        'Sun hat',
        'Hot days',
    ]);
});

test('Edit list makes the items of every category removable', async () => {
    await renderPacking();
    await pressButton('Edit list');
    expect(screen.getAllByRole('button', { name: /^Remove: / })).toHaveLength(9);
});

test.each(['Sun hat', 'Hammock'])('Undo restores the removed item %s', async (name) => {
    await renderPacking([buildPackingItem(trip)]);
    await pressButton('Edit list');
    await pressButton(`Remove: ${name}`);
    expect(screen.queryByRole('checkbox', { name })).toBeNull();
    await pressButton('Undo');
    expect(getCheckbox(name)).toBeOnTheScreen();
});

test('restores removed suggestions', async () => {
    await renderPacking([buildPackingItem(trip, { suggestionId: 'sun_hat', isRemoved: true })]);
    await pressButton('Restore 1 removed suggestion');
    expect(getCheckbox('Sun hat')).toBeOnTheScreen();
});

test('an unknown suggestionId without a name can be checked', async () => {
    await renderPacking([buildPackingItem(trip, { suggestionId: 'kayak', name: '' })]);
    await pressControl('checkbox', 'Untitled');
    expect(getCheckbox('Untitled')).toBeChecked();
});
