import { expect } from '@playwright/test';
import { getButton, openPreview, openTab, reloadPreview } from '../browser/preview';
import { createTranslator } from '../browser/translator';
import { listReminderInstants } from './support/fakePhone';
import { test } from './support/fixtures';
import { addBookingReminder, createTrip } from './support/tripSteps';

const t = createTranslator('en');

test('a trip and its booking reminders survive a reload', async ({ page }) => {
    await openPreview(page, { now: '2027-03-12T18:00:00Z', notifications: 'granted' });
    await createTrip(page, t, { parkName: 'Yosemite', startDate: '2027-07-21' });
    await addBookingReminder(page, t, 'Upper Pines Campground');

    await reloadPreview(page);

    await openTab(page, t('tabs.trips'));
    await expect(getButton(page, /^Yosemite/)).toContainText('Jul 21 – Jul 23, 2027');
    // A reload also resets the fakes, so these reminders are scheduled from the database.
    await expect
        .poll(() => listReminderInstants(page, 'Upper Pines Campground'))
        .toEqual([
            '2027-03-14T14:00:00.000Z',
            '2027-03-15T13:45:00.000Z',
            '2027-03-15T14:00:00.000Z',
        ]);
});
