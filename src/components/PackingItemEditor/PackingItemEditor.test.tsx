import { screen } from '@testing-library/react-native';
import { buildPackingItem, buildTrip } from '../../../test/support/builders';
import { enterText, openTab, pressButton, pressControl } from '../../../test/support/renderApp';
import { renderTripDetail } from '../../../test/support/tripScreens';
import type { PackingItem } from '../../domain/packingItem';

const trip = buildTrip();

async function renderPacking(packingItems: PackingItem[] = []) {
    const phone = await renderTripDetail({ records: { trips: [trip], packingItems } });
    await openTab('Packing');
    return phone;
}

test('stores an item in the selected category', async () => {
    const phone = await renderPacking();
    await pressButton('Add item');
    await enterText('Item', 'Hammock');
    await pressControl('radio', 'At camp');
    await pressButton('Save item');
    expect((await phone.readRecords()).packingItems).toMatchObject([
        { name: 'Hammock', category: 'camp' },
    ]);
});

test('adds several items without closing the editor', async () => {
    await renderPacking();
    await pressButton('Add item');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    await enterText('Item', 'Tripod');
    await pressButton('Save item');
    expect(screen.getAllByRole('checkbox', { name: /Camera|Tripod/ })).toHaveLength(2);
});

test('Done closes the editor after "Save and add another"', async () => {
    await renderPacking();
    await pressButton('Add item');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    await pressButton('Done');
    expect(screen.getByRole('checkbox', { name: 'Camera' })).toBeOnTheScreen();
});

test('asks before discarding an item that was typed after "Save and add another"', async () => {
    await renderPacking();
    await pressButton('Add item');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    await enterText('Item', 'Tripod');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('renames an added item', async () => {
    await renderPacking([buildPackingItem(trip)]);
    await pressButton('Edit list');
    await pressButton('Edit: Hammock');
    await enterText('Item', 'Tarp');
    await pressButton('Save item');
    expect(screen.getByRole('checkbox', { name: /Hammock|Tarp/ })).toHaveTextContent('Tarp');
});

test('asks before discarding a typed item', async () => {
    await renderPacking();
    await pressButton('Add item');
    await enterText('Item', 'Camera');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save keeps the typed item', async () => {
    const phone = await renderPacking();
    phone.storage.remainingWriteCount = 0;
    await pressButton('Add item');
    await enterText('Item', 'Camera');
    await pressButton('Save and add another');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Camera');
});
