import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import { getPark } from '../../catalog/parks';

const VISIT = buildVisit({ parkId: 'arch', visitedOn: '2019-07-04', returnVisitDates: ['2024'] });

async function openBadge() {
    const phone = await renderApp({ records: { visits: [VISIT] } });
    await openTab('Passport');
    // The filter leaves one Arches badge on the screen, under Latest badges.
    await pressControl('radio', /^Not visited/);
    await pressButton(/^Arches · Visited/);
    return phone;
}

async function selectOptions(...names: string[]) {
    for (const name of names) {
        await pressControl('radio', name);
    }
}

test.each([
    ['1938', ['1930s', '1938']],
    ['June 1938', ['1930s', '1938', 'June']],
    ['Jun 5, 1938', ['1930s', '1938', 'June', 'Sunday, June 5']],
])('changes a date to %s', async (expectedText, optionNames) => {
    await openBadge();

    await pressButton('Edit date · Jul 4, 2019');
    await selectOptions(...optionNames);
    await pressButton('Save date');

    expect(screen.getByRole('button', { name: `Edit date · ${expectedText}` })).toBeOnTheScreen();
});

test('disables future years, months and days', async () => {
    await openBadge();

    await pressButton('Add a return visit');
    expect(screen.getByRole('radio', { name: '2028' })).toBeDisabled();
    await selectOptions('2027');
    expect(screen.getByRole('radio', { name: 'April' })).toBeDisabled();
    await selectOptions('March');
    expect(screen.getByRole('radio', { name: 'Saturday, March 13' })).toBeDisabled();
});

test('clears the date of the first visit', async () => {
    const phone = await openBadge();

    await pressButton('Edit date · Jul 4, 2019');
    await pressButton('No date');

    expect((await phone.readRecords()).visits).toMatchObject([
        { visitedOn: null, returnVisitDates: ['2024'] },
    ]);
});

test('adds a return visit', async () => {
    const phone = await openBadge();

    await pressButton('Add a return visit');
    await selectOptions('2021');
    await pressButton('Save date');

    expect((await phone.readRecords()).visits).toMatchObject([
        { returnVisitDates: ['2021', '2024'] },
    ]);
});

test('removes one date', async () => {
    const phone = await openBadge();

    await pressButton('Edit date · 2024');
    await pressButton('Remove this date');

    expect((await phone.readRecords()).visits).toMatchObject([
        { visitedOn: '2019-07-04', returnVisitDates: [] },
    ]);
});

test('keeps the selected date when the write fails', async () => {
    const phone = await openBadge();
    phone.storage.remainingWriteCount = 0;

    await pressButton('Edit date · 2024');
    await selectOptions('2021');
    await pressButton('Save date');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Year · 2021' })).toBeOnTheScreen();
});

test('removes the visit', async () => {
    await openBadge();

    await pressButton('Remove all visits');

    expect(screen.getByLabelText('0 of 63')).toBeOnTheScreen();
});

test('restores the whole visit on Undo', async () => {
    const phone = await openBadge();
    await pressButton('Remove all visits');

    await pressButton('Undo');

    expect((await phone.readRecords()).visits).toEqual([VISIT]);
});

test('offers a retry when Undo fails', async () => {
    const phone = await openBadge();
    await pressButton('Remove all visits');
    phone.storage.remainingWriteCount = 0;
    await pressButton('Undo');
    phone.storage.remainingWriteCount = Infinity;

    await pressButton('Try again');

    expect((await phone.readRecords()).visits).toEqual([VISIT]);
});

test('opens the park guide', async () => {
    await openBadge();

    await pressButton('Open park guide');

    expect(screen.getByText(getPark('arch').summary)).toBeOnTheScreen();
});
