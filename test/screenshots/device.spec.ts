import { getButton } from '../browser/preview';
import type { Fakes } from '../fakes/fakes';
import { defineScreenshots, t } from './capture';

declare const fakes: Fakes;

defineScreenshots('unreadable database', { storage: 'unreadable' }, async (page, capture) => {
    await capture('startup-failed');
    await getButton(page, t('common.tryAgain')).click();
    await page.getByRole('alert').waitFor();
    await capture('startup-retry-failed');
});

defineScreenshots('newer database', { storage: 'newer' }, async (_page, capture) => {
    await capture('startup-newer-version');
});

defineScreenshots('render error', { scenario: 'sample' }, async (page, capture) => {
    await page.getByRole('tab', { name: t('tabs.trips') }).click();
    // The Trips screen cannot compute the current date from an invalid clock.
    await page.evaluate(() => {
        fakes.clock.advanceTo('invalid');
        fakes.device.enterForeground();
    });
    await page.getByRole('heading', { name: t('recovery.title') }).waitFor();
    await capture('recovery');
});

defineScreenshots(
    'exact alarm prompt',
    { scenario: 'sample', notifications: 'denied', exactAlarms: 'restricted' },
    async (page, capture) => {
        await page.getByRole('tab', { name: t('tabs.trips') }).click();
        await page.evaluate(() => {
            fakes.reminders.permission.status = 'granted';
            fakes.device.enterForeground();
        });
        await page.getByRole('dialog').waitFor();
        await capture('exact-alarm-prompt');
    },
);

defineScreenshots('reminder tap', { scenario: 'sample' }, async (page, capture) => {
    const tapReminder = (index: number) =>
        page.evaluate(
            (index) => fakes.reminders.tapReminder(fakes.reminders.pending[index]!),
            index,
        );

    await page.evaluate(() =>
        fakes.reminders.tapReminder({
            id: 'deleted:starts',
            fireAt: new Date(0),
            title: '',
            body: '',
        }),
    );
    await capture('reminder-deleted');

    await page.waitForFunction(() => fakes.reminders.pending.length > 0);
    await tapReminder(0);
    await getButton(page, t('tripDetail.edit')).click();
    await page.getByRole('textbox').first().fill('Unsaved title');
    await getButton(page, t('common.close')).click();
    await page.getByRole('dialog').waitFor();
    await page.waitForTimeout(700);
    await tapReminder(3);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await capture('reminder-opened-trip');
});
