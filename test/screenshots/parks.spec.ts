import type { Page } from '@playwright/test';
import { MAP, MAP_MARKERS } from '../../src/catalog/map';
import { getButton, scrollContent } from '../browser/preview';
import { defineScreenshots, t } from './capture';

const SEPTEMBER_INDEX = 8;
const SHEET_ANIMATION_MS = 900;

// A click on a moving sheet makes Playwright scroll the sheet's container.
async function openSheet(page: Page, buttonName: string | RegExp) {
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await page.getByRole('button', { name: buttonName, exact: true }).click();
    await page.getByRole('dialog').waitFor();
    await page.waitForTimeout(SHEET_ANIMATION_MS);
}

async function openMap(page: Page) {
    await page.getByLabel(t('parks.viewModes.map'), { exact: true }).click();
}

async function tapMarker(page: Page, parkId: string) {
    const map = page.getByRole('img').filter({ hasText: t('parkMap.insets.AK') });
    const { x, y } = MAP_MARKERS.find((marker) => marker.parkId === parkId)!;
    const scale = (await map.boundingBox())!.width / MAP.width;
    await map.click({ position: { x: x * scale, y: y * scale } });
}

defineScreenshots('parks list', { scenario: 'sample', ad: 'sample' }, async (page, capture) => {
    await capture('parks-list');
    await page.getByRole('searchbox').fill('grand');
    await capture('parks-search');
    await page.getByRole('searchbox').fill('half dome');
    await capture('parks-search-hike');
    await getButton(page, t('common.clearSearch')).click();
    await getButton(page, /^Acadia/).waitFor();
    await scrollContent(page, 850);
    await capture('parks-list-scrolled');
    await scrollContent(page, 50_000);
    await scrollContent(page, 50_000);
    await capture('parks-list-end');
});

defineScreenshots('parks filters', { scenario: 'sample' }, async (page, capture) => {
    await openSheet(page, t('parks.sortedBy', { order: t('parkFilters.sortOrders.name') }));
    await capture('parks-sort-sheet');
    await page.getByRole('radio', { name: t('parkFilters.sortOrders.visitors') }).click();

    await openSheet(page, t('parkFilters.month'));
    await capture('parks-month-sheet');
    await page.getByRole('dialog').getByRole('checkbox').nth(SEPTEMBER_INDEX).click();

    await openSheet(page, t('parkFilters.activity'));
    await page.getByRole('checkbox', { name: t('parkFilters.activities.stargazing') }).click();
    await capture('parks-activity-sheet');
    await getButton(page, t('common.close')).click();

    await openSheet(page, new RegExp(`^${t('parkFilters.title')}`));
    await page.getByRole('radio', { name: t('parkFilters.visitStatuses.unvisited') }).click();
    await capture('parks-filter-sheet');
    await page.getByRole('switch').click();
    await scrollContent(page, 2000);
    await capture('parks-filter-sheet-end');
    await getButton(page, t('common.close')).click();
    await capture('parks-filtered');

    await page.getByRole('searchbox').fill('Maine');
    await capture('parks-no-results');
});

defineScreenshots('parks map', { scenario: 'sample' }, async (page, capture) => {
    await openMap(page);
    await capture('parks-map');
    await tapMarker(page, 'yose');
    await getButton(page, /^Yosemite/).waitFor();
    await capture('parks-map-selected');
    await page.getByRole('searchbox').fill('Washington');
    await getButton(page, /^Olympic/).waitFor();
    await scrollContent(page, 2000);
    await capture('parks-map-search');
});
