import { getButton, scrollContent } from '../browser/preview';
import { buildPackingItem, buildReservation, buildTrip } from '../support/builders';
import { defineScreenshots, t } from './capture';
import { importRecords, openTripTab } from './tripImport';

const NOW = { now: '2027-03-12T18:00:00Z' };
const END_DISTANCE = 10_000;

defineScreenshots('packing: list', { scenario: 'sample' }, async (page, capture) => {
    await openTripTab(page, 'Summer in Yosemite', 'packing');
    for (const index of [0, 2, 3]) {
        await page.getByRole('checkbox').nth(index).dispatchEvent('click');
    }
    await page.getByRole('checkbox', { checked: true }).nth(2).waitFor();
    await capture('packing-list');

    await getButton(page, t('packingEditor.newTitle')).click();
    await getButton(page, t('packingEditor.save')).click();
    await capture('packing-editor-error');
    await page.getByRole('textbox', { name: t('packingEditor.name') }).fill('Camera');
    await getButton(page, t('packingEditor.saveAndAdd')).click();
    await capture('packing-editor-added');
    await getButton(page, t('common.close')).click();

    await getButton(page, t('packing.editList')).click();
    await getButton(page, t('packing.removeItem', { name: t('packing.gear.sunscreen') })).click();
    await capture('packing-removed');
    await getButton(page, t('common.dismiss')).click();
    await scrollContent(page, END_DISTANCE);
    await capture('packing-list-end');
});

defineScreenshots('packing: winter camping', NOW, async (page, capture) => {
    const trip = buildTrip({
        parkId: 'grte',
        title: 'Winter in the Tetons',
        startDate: '2027-12-29',
        endDate: '2028-01-02',
    });
    await importRecords(page, {
        trips: [trip],
        reservations: [buildReservation(trip, { type: 'campsite', name: 'Colter Bay' })],
        packingItems: [
            buildPackingItem(trip, { name: 'The large thermos from the shelf in the garage' }),
        ],
    });
    await openTripTab(page, trip.title, 'packing');
    await capture('packing-winter');
    await scrollContent(page, END_DISTANCE);
    await capture('packing-winter-end');
});

defineScreenshots('packing: complete and empty', NOW, async (page, capture) => {
    const trip = buildTrip({ parkId: 'jeff', title: 'St. Louis weekend' });
    await importRecords(page, { trips: [trip] });
    await openTripTab(page, trip.title, 'packing');
    const checkboxes = await page.getByRole('checkbox').all();
    for (const checkbox of checkboxes) {
        await checkbox.dispatchEvent('click');
    }
    await page.getByText(t('packing.complete')).waitFor();
    await capture('packing-complete');

    await getButton(page, t('packing.editList')).dispatchEvent('click');
    for (const checkbox of checkboxes.reverse()) {
        await checkbox.locator('..').getByRole('button').dispatchEvent('click');
    }
    await page.getByText(t('packing.emptyTitle')).waitFor();
    await capture('packing-empty');
});
