import { fireEvent, screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import {
    flushUpdates,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/support/renderApp';
import { renderSettings } from '../../../test/support/settingsScreen';

async function showUndoToast() {
    await renderApp({ records: { visits: [buildVisit({ parkId: 'arch' })] } });
    await openTab('Passport');
    // The filter leaves one Arches badge on the screen, under Latest badges.
    await pressControl('radio', /^Not visited/);
    await pressButton(/^Arches · Visited/);
    await pressButton('Remove visit');
}

test('dismisses a toast without an action after five seconds', async () => {
    const phone = await renderSettings();
    phone.storage.remainingWriteCount = 0;
    await pressControl('radio', 'Dark');
    const toastTitle = screen.getByText('Couldn’t save');

    await flushUpdates(() => jest.advanceTimersByTime(5000));

    expect(toastTitle).not.toBeOnTheScreen();
});

test('applies no timeout to a toast with an action', async () => {
    await showUndoToast();

    await flushUpdates(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('dismisses a toast when the tab changes', async () => {
    await showUndoToast();

    await openTab('Trips');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('dismisses a toast when a screen is pushed', async () => {
    await showUndoToast();

    await pressButton('Add visit');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('positions a toast 12 dp above the footer of a form', async () => {
    const phone = await renderApp();
    await openTab('Passport');
    await pressButton('Add visit');
    await pressControl('checkbox', 'Acadia · Maine');
    phone.storage.remainingWriteCount = 0;
    await pressButton('Add 1 visit');

    fireEvent(screen.getByText(/^Not saved yet/), 'layout', {
        nativeEvent: { layout: { height: 200 } },
    });

    expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 212 });
});
