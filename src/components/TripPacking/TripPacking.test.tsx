import { screen } from '@testing-library/react-native';
import { buildPackingItem, buildTrip } from '../../../test/support/builders';
import { enterText, openTab, pressButton, pressControl } from '../../../test/support/renderApp';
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

test.each([
    ['Clothing', 'Sun hat'],
    ['At camp', 'Hammock'],
])('Undo restores the removed %s item %s', async (category, name) => {
    await renderPacking([buildPackingItem(trip)]);
    await pressButton(`Edit list: ${category}`);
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

test('adds several items in one visit to the editor', async () => {
    await renderPacking();
    await pressButton('Add item: Essentials');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    await enterText('Item', 'Tripod');
    await pressButton('Save item');
    expect(screen.getAllByRole('checkbox', { name: /Camera|Tripod/ })).toHaveLength(2);
});

test('Done closes the editor after "Save and add another"', async () => {
    await renderPacking();
    await pressButton('Add item: Essentials');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    await pressButton('Done');
    expect(getCheckbox('Camera')).toBeOnTheScreen();
});

test('renames an added item', async () => {
    await renderPacking([buildPackingItem(trip)]);
    await pressButton('Edit list: At camp');
    await pressButton('Edit: Hammock');
    await enterText('Item', 'Tarp');
    await pressButton('Save item');
    expect(screen.getByRole('checkbox', { name: /Hammock|Tarp/ })).toHaveTextContent('Tarp');
});

test('asks before discarding a typed item', async () => {
    await renderPacking();
    await pressButton('Add item: Essentials');
    await enterText('Item', 'Camera');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save keeps the typed item', async () => {
    const phone = await renderPacking();
    phone.storage.remainingWriteCount = 0;
    await pressButton('Add item: Essentials');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Camera');
});
