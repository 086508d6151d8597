import { expect, type Page } from '@playwright/test';
import { getButton, openPreview, openTab } from '../browser/preview';
import { createTranslator } from '../browser/translator';
import { listPendingReminders } from './support/fakePhone';
import { test } from './support/fixtures';
import { addBookingReminder, createTrip } from './support/tripSteps';

const t = createTranslator('en');
const translateToGerman = createTranslator('de');

async function selectGerman(page: Page) {
    await openTab(page, t('tabs.settings'));
    await getButton(page, t('settings.language')).click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
}

test.beforeEach(({ page }) => openPreview(page, { now: '2027-03-12T18:00:00Z' }));

test('a language change applies to the open screens without a restart', async ({ page }) => {
    await selectGerman(page);

    await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
    await getButton(page, 'Zurück').click();
    await expect(page.getByRole('tab', { name: translateToGerman('tabs.trips') })).toBeVisible();
});

test('a language change rewrites the pending reminders', async ({ page }) => {
    const name = 'Upper Pines Campground';
    await createTrip(page, t, { parkName: 'Yosemite', startDate: '2027-07-21' });
    await addBookingReminder(page, t, name);
    await expect
        .poll(() => listPendingReminders(page))
        .toContainEqual(expect.objectContaining({ title: t('reminders.opensNow', { name }) }));
    await getButton(page, t('common.back')).click();

    await selectGerman(page);

    const body = expect.stringContaining('15. März');
    const opensSoonTitle = translateToGerman('reminders.opensSoon', { name });
    const opensNowTitle = translateToGerman('reminders.opensNow', { name });
    await expect
        .poll(() => listPendingReminders(page))
        .toEqual([
            { fireAt: '2027-03-14T14:00:00.000Z', title: opensSoonTitle, body },
            { fireAt: '2027-03-15T13:45:00.000Z', title: opensSoonTitle, body },
            { fireAt: '2027-03-15T14:00:00.000Z', title: opensNowTitle, body },
        ]);
});
