import { expect, type Page } from '@playwright/test';
import { PARKS } from '../../src/catalog/parks';
import { getButton, openPreview, openTab, waitForSheet } from '../browser/preview';
import { createTranslator } from '../browser/translator';
import { setPickedFile, waitForSharedFile } from './support/fakePhone';
import { test } from './support/fixtures';

const t = createTranslator('en');

const PHONE = { now: '2027-03-12T18:00:00Z' };
const VISIT_COUNT = 41;
const VISITED_PARKS = PARKS.slice(0, VISIT_COUNT);

async function selectPark(page: Page, parkName: string) {
    const checkbox = page.getByRole('checkbox', { name: `${parkName} ·` });
    await checkbox.click();
    await expect(checkbox).toBeChecked();
}

async function exportBackup(page: Page) {
    await openTab(page, t('tabs.settings'));
    await getButton(page, t('backup.export')).click();
    const { text } = await waitForSharedFile(page);
    return text;
}

test('41 past visits are exported and imported on a new phone', async ({ page, browser }) => {
    await test.step('enter the visits, one of them with a year', async () => {
        await openPreview(page, PHONE);
        await openTab(page, t('tabs.passport'));
        await getButton(page, t('passport.addVisit')).click();
        // `VISITED_PARKS` is in list order, so each click's scroll mounts the next row.
        for (const { name } of VISITED_PARKS) {
            await selectPark(page, name);
        }
        await page.getByRole('searchbox').fill('Acadia');
        await getButton(page, `${t('badge.addDate')} · Acadia`).click();
        const sheet = await waitForSheet(page);
        await sheet.getByRole('radio', { name: '1980s' }).click();
        await sheet.getByRole('radio', { name: '1987' }).click();
        await sheet.getByRole('button', { name: t('visitDate.save') }).click();
        await getButton(page, t('addVisits.save', { count: VISIT_COUNT })).click();
        await expect(page.getByText('41 new badges')).toBeVisible();
        await getButton(page, t('common.done')).click();
    });

    const backupText = await exportBackup(page);

    await test.step('the backup contains every visit', () => {
        const { visits } = JSON.parse(backupText);
        expect(visits).toMatchObject(
            VISITED_PARKS.map(({ id }) => ({
                parkId: id,
                visitedOn: id === 'acad' ? '1987' : null,
            })),
        );
    });

    const newContext = await browser.newContext();
    const newPage = await newContext.newPage();

    await test.step('import the backup on an empty phone', async () => {
        await openPreview(newPage, PHONE);
        await openTab(newPage, t('tabs.settings'));
        await setPickedFile(newPage, backupText);
        await getButton(newPage, t('backup.import')).click();
        await expect(newPage.getByText('41 added', { exact: true })).toBeVisible();
    });

    await test.step('the new passport is 65% complete', async () => {
        await getButton(newPage, '41 added').click();
        await expect(newPage.getByText('65%')).toBeVisible();
    });

    await test.step('the new phone exports the same backup', async () => {
        expect(JSON.parse(await exportBackup(newPage))).toEqual(JSON.parse(backupText));
    });

    await newContext.close();
});
