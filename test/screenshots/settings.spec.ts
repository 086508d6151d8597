import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { getButton, openTab, scrollContent } from '../browser/preview';
import type { Fakes } from '../fakes/fakes';
import { defineScreenshots, t } from './capture';

declare const fakes: Fakes;

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const PAGE_HEIGHT = 640;
const END_DISTANCE = 20_000;

async function importFile(page: Page, text: string) {
    await page.evaluate((content) => (fakes.files.pickedContent = content), text);
    await getButton(page, t('backup.import')).click();
}

defineScreenshots(
    'settings',
    { scenario: 'sample', notifications: 'denied' },
    async (page, capture) => {
        await openTab(page, t('tabs.settings'));
        await capture('settings');
        await page.getByText(t('settings.bookOverline'), { exact: true }).scrollIntoViewIfNeeded();
        await capture('settings-middle');
        await scrollContent(page, END_DISTANCE);
        await capture('settings-end');

        await getButton(page, t('ads.personalized')).click();
        await capture('settings-ads');
        await getButton(page, t('common.back')).click();

        await getButton(page, t('settings.language')).click();
        await capture('settings-language');
        await scrollContent(page, END_DISTANCE);
        await capture('settings-language-end');
    },
);

defineScreenshots(
    'exact alarms, data sources and privacy',
    { notifications: 'granted', exactAlarms: 'restricted' },
    async (page, capture) => {
        await openTab(page, t('tabs.settings'));
        await getButton(page, t('settings.exactAlarms')).scrollIntoViewIfNeeded();
        await capture('settings-exact-alarms');

        await getButton(page, t('dataSources.title')).click();
        for (const pageNumber of [1, 2, 3]) {
            await capture(`settings-sources-${pageNumber}`);
            await scrollContent(page, PAGE_HEIGHT);
        }
        await scrollContent(page, END_DISTANCE);
        await capture('settings-sources-end');
        await getButton(page, t('common.back')).click();

        await getButton(page, t('privacy.title')).click();
        await capture('settings-privacy');
        await scrollContent(page, END_DISTANCE);
        await capture('settings-privacy-end');
    },
);

defineScreenshots('import', { scenario: 'sample' }, async (page, capture) => {
    await openTab(page, t('tabs.settings'));
    await importFile(page, BACKUP_TEXT);
    await getButton(page, t('common.done')).waitFor();
    await capture('import-report');
    await getButton(page, t('common.done')).click();

    await importFile(page, BACKUP_TEXT);
    await getButton(page, t('common.done')).waitFor();
    await capture('import-unchanged');
    await getButton(page, t('common.done')).click();

    await importFile(page, BACKUP_TEXT.replace('2027-07-21', '2027-07-01'));
    await capture('import-error');
});

defineScreenshots(
    'ads',
    { scenario: 'sample', ad: 'sample', region: 'DE' },
    async (page, capture) => {
        const allowButton = page.getByRole('button', { name: t('ads.allow'), exact: true });
        await allowButton.waitFor();
        await capture('ad-consent');
        await allowButton.click();

        await openTab(page, t('tabs.trips'));
        await page.getByRole('link', { name: 'Sample Camper Vans' }).scrollIntoViewIfNeeded();
        await scrollContent(page, PAGE_HEIGHT);
        await capture('ad-banner');
    },
);
