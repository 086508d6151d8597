import type { Page } from '@playwright/test';
import type { UserData } from '../../src/domain/changeSet';
import { getButton, scrollContent } from '../browser/preview';
import type { Fakes } from '../fakes/fakes';
import { t } from './capture';

declare const fakes: Fakes;

/** Adds `records` to the preview through the import in Settings. */
export async function importRecords(page: Page, records: Partial<UserData>) {
    const backup = { format: 'parkward-backup', version: 1, reservations: [], visits: [] };
    const text = JSON.stringify({ ...backup, ...records });
    await page.evaluate((content) => (fakes.files.pickedContent = content), text);
    await page.getByRole('tab', { name: t('tabs.settings') }).click();
    await getButton(page, t('backup.import')).click();
    await getButton(page, t('common.done')).click();
}

/** Opens a tab of the trip `title` and scrolls until the tabs are pinned. */
export async function openTripTab(page: Page, title: string, tabName: 'days' | 'packing') {
    await page.getByRole('tab', { name: t('tabs.trips') }).click();
    await page.getByRole('button', { name: title }).last().click();
    const tab = page.getByRole('tab', { name: t(`tripDetail.tabs.${tabName}`), exact: true });
    await tab.click();
    const backButtonBox = (await getButton(page, t('common.back')).boundingBox())!;
    const tabBox = (await tab.boundingBox())!;
    await scrollContent(page, tabBox.y - backButtonBox.y - backButtonBox.height);
}
