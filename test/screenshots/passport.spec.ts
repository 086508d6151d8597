import type { Locator, Page } from '@playwright/test';
import { PARKS } from '../../src/catalog/parks';
import { getButton, openTab, scrollContent, waitForSheet } from '../browser/preview';
import { defineScreenshots, t } from './capture';

const REVEAL_DURATION_MS = 1100;
const MAX_SCROLL_STEP_COUNT = 60;

const openPassport = (page: Page) => openTab(page, t('tabs.passport'));

const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).first();

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

const getParkOption = (page: Page, name: string) =>
    page.getByRole('checkbox', { name: `${name} ·` });

/** Scrolls down until the virtualized list mounts `target`, then aligns it with the top edge. */
async function scrollToTarget(page: Page, target: Locator) {
    for (let step = 0; step < MAX_SCROLL_STEP_COUNT && (await target.count()) === 0; step += 1) {
        await scrollContent(page, 500);
    }
    await target.evaluate((element) => {
        element.style.scrollMarginTop = '12px';
        element.scrollIntoView();
    });
}

async function pressListButton(page: Page, name: string | RegExp) {
    await scrollToTarget(page, getButton(page, name));
    await getButton(page, name).click();
}

async function selectYear(page: Page, year: number) {
    await waitForSheet(page, t('visitDate.title'));
    await getRadio(page, t('visitDate.decade', { year: year - (year % 10) })).click();
    await getRadio(page, String(year)).click();
}

async function selectPark(page: Page, name: string) {
    await page.getByRole('searchbox').fill(name);
    await getParkOption(page, name).first().click();
}

defineScreenshots(
    'passport with 0 parks, then 1',
    { now: '2027-03-12T18:00:00Z' },
    async (page, capture) => {
        await openPassport(page);
        await capture('passport-0');
        await scrollToTarget(page, getHeading(page, t('passport.allBadges')));
        await capture('passport-0-grid');
        await pressListButton(page, 'Arches');
        await capture('passport-badge-unvisited');
        await getButton(page, t('badge.markVisited')).click();
        await page.waitForTimeout(REVEAL_DURATION_MS);
        await capture('passport-badge-earned');
        await getButton(page, t('badge.editDate')).click();
        await capture('passport-date-year');
        await selectYear(page, 1974);
        await capture('passport-date-month');
        await page.getByRole('radio').nth(6).dispatchEvent('click');
        await page.getByRole('radio').nth(17).dispatchEvent('click');
        await capture('passport-date-day');
        await getButton(page, t('visitDate.save')).click();
        await getButton(page, t('common.done')).click();
        await scrollContent(page, -5000);
        await capture('passport-1');
        await pressListButton(page, t('sharePassport.title'));
        await capture('passport-share-1');
        await getButton(page, t('common.back')).click();
        await pressListButton(page, t('passport.regions.alaska'));
        await getRadio(page, t('passport.filters.visited', { visitCount: 0 })).click();
        await capture('passport-1-no-badges');
    },
);

defineScreenshots(
    'passport with 12 parks',
    { scenario: 'sample', ad: 'sample' },
    async (page, capture) => {
        await openPassport(page);
        await capture('passport-12');
        await pressListButton(page, t('sharePassport.title'));
        await capture('passport-share-12');
        await getButton(page, t('common.back')).click();
        await scrollToTarget(page, getHeading(page, t('passport.latestBadges')));
        await capture('passport-12-regions');
        await pressListButton(page, t('passport.regions.rockies'));
        await capture('passport-12-region-filter');
        await getButton(
            page,
            t('passport.clearRegion', { region: t('passport.regions.rockies') }),
        ).click();
        await scrollToTarget(page, getHeading(page, t('passport.allBadges')));
        await capture('passport-12-grid');
        await getButton(
            page,
            t('passport.sortedBy', { order: t('passport.sortOrders.name') }),
        ).click();
        await capture('passport-sort');
        await getRadio(page, t('passport.sortOrders.oldest')).click();
        await capture('passport-12-oldest-first');
        await scrollToTarget(page, getButton(page, 'Zion'));
        await capture('passport-12-ad');
    },
);

defineScreenshots('badge sheet', { scenario: 'sample' }, async (page, capture) => {
    await openPassport(page);
    await pressListButton(page, 'Arches');
    await capture('passport-badge');
    await getButton(page, t('badge.addReturnVisit')).click();
    await selectYear(page, 2027);
    await capture('passport-date-return-visit');
    await getButton(page, t('visitDate.save')).click();
    await getButton(page, t('badge.removeAllVisits')).scrollIntoViewIfNeeded();
    await capture('passport-badge-return-visit');
    await page
        .getByRole('button', { name: t('badge.editDate') })
        .last()
        .click();
    await capture('passport-date-remove');
    await getButton(page, t('visitDate.remove')).click();
    await getButton(page, t('badge.removeVisit')).click();
    await capture('passport-visit-removed');
});

defineScreenshots('passport with 63 parks', { scenario: 'large' }, async (page, capture) => {
    await openPassport(page);
    await capture('passport-63');
    await pressListButton(page, t('sharePassport.title'));
    await capture('passport-share-63');
    await getButton(page, t('common.back')).click();
    await scrollToTarget(page, getHeading(page, t('passport.byRegion')));
    await capture('passport-63-regions');
    await scrollToTarget(page, getHeading(page, t('passport.allBadges')));
    await capture('passport-63-grid');
    await getRadio(page, t('passport.filters.unvisited', { remainingCount: 0 })).click();
    await capture('passport-63-none-remaining');
});

defineScreenshots('add visits', { scenario: 'sample' }, async (page, capture) => {
    await openPassport(page);
    await getButton(page, t('passport.addVisit')).click();
    await capture('passport-add');
    for (const name of ['Zion', 'Yosemite', 'Bryce Canyon', 'Big Bend', 'Badlands']) {
        await selectPark(page, name);
    }
    await getButton(page, t('badge.addDate')).click();
    await selectYear(page, 1987);
    await getButton(page, t('visitDate.save')).click();
    await page.getByRole('searchbox').fill('');
    await capture('passport-add-selected');
    await page.getByRole('searchbox').fill('Atlantis');
    await capture('passport-add-no-match');
    await page.getByRole('searchbox').fill('HI');
    await getParkOption(page, 'Volcanoes').click();
    await selectYear(page, 2025);
    await getButton(page, t('visitDate.save')).click();
    await capture('passport-add-return-visit');
    await getButton(page, t('common.back')).click();
    await capture('passport-add-discard');
    await getButton(page, t('editor.keepEditing')).click();
    await getButton(page, t('addVisits.save', { count: 6 })).click();
    await page.waitForTimeout(REVEAL_DURATION_MS);
    await capture('passport-add-summary');
});

defineScreenshots('add visits with full storage', { storage: 'full' }, async (page, capture) => {
    await openPassport(page);
    await getButton(page, t('passport.addVisit')).click();
    await getParkOption(page, 'Acadia').click();
    await getButton(page, t('addVisits.save', { count: 1 })).click();
    await capture('passport-add-failed');
});

defineScreenshots('add 41 visits', {}, async (page, capture) => {
    await openPassport(page);
    await getButton(page, t('passport.addVisit')).click();
    for (const { name } of PARKS.slice(0, 41)) {
        await selectPark(page, name);
    }
    await getButton(page, t('addVisits.save', { count: 41 })).click();
    await page.waitForTimeout(REVEAL_DURATION_MS);
    await capture('passport-add-summary-41');
    await getButton(page, t('sharePassport.title')).click();
    await capture('passport-share-41');
});
