import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { buildReservation, buildTrip, buildVisit } from '../support/builders';
import { getContrastRatio } from '../support/contrast';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

const LIGHT_SURFACES = [LIGHT_COLORS.canvas, LIGHT_COLORS.surface, LIGHT_COLORS.surfaceMuted];

/** Returns the nearest opaque background color of `element` or its ancestors. */
function getBackgroundColor(element) {
    const color =
        typeof element.type === 'string' &&
        StyleSheet.flatten(element.props.style)?.backgroundColor;
    return /^#\w{6}$/.test(color) ? color : getBackgroundColor(element.parent);
}

function expectDarkReadableScreen() {
    const texts = screen.getAllByText(/\w/).map((element) => ({
        text: element.props.children,
        color: StyleSheet.flatten(element.props.style).color,
        background: getBackgroundColor(element),
    }));
    expect(texts.filter(({ background }) => LIGHT_SURFACES.includes(background))).toEqual([]);
    expect(
        texts.filter(({ color, background }) => !(getContrastRatio(color, background) >= 4.5)),
    ).toEqual([]);
}

test('10. German has German labels and German number formats', async () => {
    await renderApp({ records: { visits: [buildVisit()] } });
    await openTab('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Deutsch');
    await pressButton('Zurück');
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();

    await openTab('Pass');
    expect(screen.getByLabelText(/^1 von 63/)).toBeOnTheScreen();
    expect(screen.getByText(/^2\s%$/)).toBeOnTheScreen();
});

test('11. the Dark theme renders the screens dark, with readable contrast', async () => {
    const trip = buildTrip();
    await renderApp({
        records: { trips: [trip], reservations: [buildReservation(trip)], visits: [buildVisit()] },
    });
    await openTab('Settings');
    await pressControl('radio', 'Dark');
    expect(getBackgroundColor(screen.getByRole('heading', { name: 'Settings' }))).toBe(
        DARK_COLORS.canvas,
    );

    const controls = [
        ['button', /^Language/],
        ['button', 'Back'],
        ['button', /^Data sources/],
        ['button', 'Back'],
        ['button', /^Privacy/],
        ['button', 'Back'],
        ['tab', 'Passport'],
        ['button', 'Add visit'],
        ['button', 'Back'],
        ['tab', 'Parks'],
        ['button', /^Acadia, /],
        ['button', 'Back'],
        ['tab', 'Trips'],
        ['button', /^Summer in Yosemite/],
        ['tab', 'Days'],
        ['tab', 'Packing'],
        ['tab', 'Bookings'],
        ['button', 'Edit trip'],
        ['button', 'Close'],
        ['button', 'Add reservation'],
    ];
    for (const [role, name] of controls) {
        await pressControl(role, name);
        expectDarkReadableScreen();
    }
});
