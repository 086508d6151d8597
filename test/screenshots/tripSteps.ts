import type { Page } from '@playwright/test';
import { openTab, scrollContent } from '../browser/preview';
import { t } from './capture';

const PINNED_TABS_BOTTOM = 170;

export async function openTrips(page: Page) {
    await openTab(page, t('tabs.trips'));
}

/** Scrolls the heading `name` to just below the pinned tabs. */
export async function scrollToSection(page: Page, name: string) {
    const box = await page.getByRole('heading', { name, exact: true }).boundingBox();
    await scrollContent(page, box!.y - PINNED_TABS_BOTTOM);
}

export async function closeSheet(page: Page) {
    await page
        .getByRole('button', { name: t('common.close'), exact: true })
        .first()
        .click();
}

export async function dismissToast(page: Page) {
    await page
        .getByRole('button', { name: t('common.dismiss'), exact: true })
        .first()
        .click();
}
