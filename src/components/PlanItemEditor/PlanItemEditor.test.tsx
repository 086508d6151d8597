import { screen } from '@testing-library/react-native';
import { buildPlanItem, buildTrip } from '../../../test/support/builders';
import { buildPlannedHike } from '../../../test/support/dayPlans';
import {
    enterText,
    openTab,
    pickValue,
    pressButton,
    pressControl,
} from '../../../test/support/renderApp';
import { renderTripDetail } from '../../../test/support/tripScreens';

const trip = buildTrip();
const planItems = [buildPlannedHike(trip, 'Sentinel Dome'), buildPlanItem(trip, { sortIndex: 1 })];

async function renderEditor(buttonName: string) {
    const phone = await renderTripDetail({ records: { trips: [trip], planItems } });
    await openTab('Days');
    await pressButton(buttonName);
    return phone;
}

test('adds a note with a time', async () => {
    const phone = await renderEditor('Add a note');
    await enterText('Note', 'Ranger talk');
    await pickValue(phone, /^Start time/, '20:30');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Ranger talk' })).toBeOnTheScreen();
    expect(screen.getByText('8:30 PM')).toBeOnTheScreen();
});

test('rejects a blank note', async () => {
    await renderEditor('Add a note');
    await enterText('Note', '  ');
    await pressButton('Save');
    expect(screen.getByText('Write your note first.')).toBeOnTheScreen();
});

test('shows the full date of the selected day', async () => {
    await renderEditor('Sentinel Dome');
    await pressControl('radio', 'Sunday, July 18');
    expect(screen.getByText('Sunday, July 18')).toBeOnTheScreen();
});

test('asks before discarding a changed day', async () => {
    await renderEditor('Sentinel Dome');
    await pressControl('radio', 'Sunday, July 18');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('moves an item to another day', async () => {
    await renderEditor('Sentinel Dome');
    await pressControl('radio', 'Sunday, July 18');
    await pressButton('Save');
    await pressControl('radio', 'Sunday, July 18 · 1 plan');
    expect(screen.getByRole('button', { name: 'Sentinel Dome' })).toBeOnTheScreen();
});

test('a toast names the day that an item moved to', async () => {
    await renderEditor('Sentinel Dome');
    await pressControl('radio', 'Sunday, July 18');
    await pressButton('Save');
    expect(screen.getByText('Planned: Sun, Jul 18')).toBeOnTheScreen();
});

test('saving an item on the same day shows no toast', async () => {
    await renderEditor('Sentinel Dome');
    await pressButton('Save');
    expect(screen.queryByText(/^Planned: /)).toBeNull();
});

test('Clear time removes the start time', async () => {
    const phone = await renderEditor('Picnic');
    await pickValue(phone, /^Start time/, '12:30');
    await pressButton('Clear time');
    expect(screen.getByRole('button', { name: 'Start time, Any time' })).toBeOnTheScreen();
});

test('moves an item down', async () => {
    await renderEditor('Sentinel Dome');
    await pressButton('Move down');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Reorder: Sentinel Dome' })).toHaveAccessibilityValue(
        { text: '2 of 2' },
    );
});

test('warns about a late start before it is saved', async () => {
    const phone = await renderEditor('Sentinel Dome');
    await pickValue(phone, /^Start time/, '19:30');
    expect(screen.getByText('Likely ends after sunset. Bring a headlamp.')).toBeOnTheScreen();
});

test('Undo restores a removed item', async () => {
    await renderEditor('Picnic');
    await pressButton('Remove from plan');
    expect(screen.queryByText('Picnic')).toBeNull();
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Picnic' })).toBeOnTheScreen();
});
