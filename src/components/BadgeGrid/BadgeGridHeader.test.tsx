import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';

test('omits the filters until the first visit', async () => {
    await renderApp();

    await openTab('Passport');

    expect(screen.getByRole('heading', { name: 'All badges' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('keeps an active filter visible after the only visit is removed', async () => {
    await renderApp({ records: { visits: [buildVisit({ parkId: 'arch' })] } });
    await openTab('Passport');
    await pressControl('radio', 'Not visited 62');
    await pressButton(/^Arches · Visited/);

    await pressButton('Remove visit');

    expect(screen.getByRole('radio', { name: 'Not visited 63' })).toBeChecked();
});
