import type { Page } from '@playwright/test';
import { getButton, scrollContent } from '../browser/preview';
import { defineScreenshots, t } from './capture';

const GUIDE_PARKS = {
    yose: 'Yosemite',
    jeff: 'Gateway Arch',
    kova: 'Kobuk Valley',
    isro: 'Isle Royale',
    kica: 'Kings Canyon',
    romo: 'Rocky Mountain',
    grsm: 'Great Smoky Mountains',
};
const CHART_PARKS = { deva: 'Death Valley', dena: 'Denali', npsa: 'American Samoa' };
const LONG_NAME_PARKS = {
    blca: 'Black Canyon of the Gunnison',
    havo: 'Hawaiʻi Volcanoes',
    yell: 'Yellowstone',
};
const REGIONS = { imperial: 'US', metric: 'DE' };
const SECTIONS = ['months', 'hikes', 'drives', 'fees', 'camping', 'family', 'tips'] as const;

async function openPark(page: Page, name: string) {
    await page.locator('input').first().fill(name);
    await getButton(page, new RegExp(`^${name}`)).click();
    await page.getByRole('heading', { name: t('parkMonths.title') }).waitFor();
}

async function openSection(page: Page, section: (typeof SECTIONS)[number]) {
    await page
        .getByRole('tab', { name: t(`parkDetail.tabs.${section}`), exact: true })
        .dispatchEvent('click');
    await page.waitForTimeout(600);
}

async function pressReserve(page: Page) {
    await page.getByRole('button', { name: t('parkDetail.reserve'), exact: true }).click();
}

for (const [parkId, name] of Object.entries(GUIDE_PARKS)) {
    defineScreenshots(`park guide ${parkId}`, { scenario: 'sample' }, async (page, capture) => {
        await openPark(page, name);
        await capture(`park-${parkId}-0-hero`);
        const cardTitle = await page.getByText(t('parkEntry.title', { year: 2026 })).boundingBox();
        await scrollContent(page, cardTitle!.y - 140);
        await capture(`park-${parkId}-1-reservations`);
        for (const [index, section] of SECTIONS.entries()) {
            await openSection(page, section);
            await capture(`park-${parkId}-${index + 2}-${section}`);
        }
        await scrollContent(page, 10_000);
        await capture(`park-${parkId}-9-footer`);
    });
}

for (const [units, region] of Object.entries(REGIONS)) {
    defineScreenshots(
        `month chart ${units}`,
        { scenario: 'sample', region },
        async (page, capture) => {
            for (const [parkId, name] of Object.entries(CHART_PARKS)) {
                await openPark(page, name);
                await openSection(page, 'months');
                await capture(`month-chart-${parkId}-${units}`);
                await getButton(page, t('common.back')).click();
            }
        },
    );
}

defineScreenshots('park names', { scenario: 'sample' }, async (page, capture) => {
    for (const [parkId, name] of Object.entries(LONG_NAME_PARKS)) {
        await openPark(page, name);
        await capture(`park-name-${parkId}`);
        await getButton(page, t('common.back')).click();
    }
});

defineScreenshots('park states', { scenario: 'sample', ad: 'sample' }, async (page, capture) => {
    await openPark(page, 'Glacier');
    await getButton(page, t('parkMonths.peakCrowds')).click();
    await capture('park-state-month');
    await openSection(page, 'hikes');
    await getButton(page, /Grinnell Glacier/).click();
    await capture('park-state-hike');
    await getButton(page, t('parkOutings.evidence.secondary')).click();
    await capture('park-state-hike-source');
    await getButton(page, t('common.close')).click();
    await openSection(page, 'drives');
    await getButton(page, /^Going-to-the-Sun/).click();
    await capture('park-state-drive');
    await getButton(page, t('common.close')).click();
    await openSection(page, 'fees');
    await page.getByText(t('parkFees.forResidents'), { exact: true }).scrollIntoViewIfNeeded();
    await capture('park-state-seasonal-fees');
    await openSection(page, 'camping');
    await page.getByRole('button', { expanded: false }).click();
    await page.getByText(t('parkCamping.closed'), { exact: true }).first().scrollIntoViewIfNeeded();
    await capture('park-state-all-campgrounds');
    await scrollContent(page, 20_000);
    await capture('park-state-ad');
});

defineScreenshots('park permit hike', { scenario: 'sample' }, async (page, capture) => {
    await openPark(page, 'Yosemite');
    const hikeRow = getButton(page, t('parkOutings.permitRequired'));
    await hikeRow.scrollIntoViewIfNeeded();
    await capture('park-state-permit-row');
    await hikeRow.click();
    await capture('park-state-permit-hike');
});

defineScreenshots('park offline', { network: 'offline' }, async (page, capture) => {
    await openPark(page, 'Yosemite');
    await capture('park-state-offline');
    await pressReserve(page);
    await capture('browser-offline');
    await getButton(page, t('common.tryAgain')).click();
    await capture('browser-still-offline');
    await page.evaluate('fakes.network.setOnline(true)');
    await getButton(page, t('common.tryAgain')).click();
    await capture('browser-reconnected');
});

for (const network of ['online', 'slow', 'failing']) {
    defineScreenshots(`browser and map ${network}`, { network }, async (page, capture) => {
        await openPark(page, 'Yosemite');
        await getButton(page, t('googleMap.open')).click();
        if (network === 'failing') {
            await getButton(page, t('common.tryAgain')).waitFor({ timeout: 40_000 });
        }
        await capture(`google-map-${network}`);
        await getButton(page, t('common.back')).click();
        await pressReserve(page);
        await capture(`browser-${network}`);
        if (network === 'online') {
            await getButton(page, 'Another page').click();
            await getButton(page, 'An http link').click();
            await capture('browser-blocked-link');
        }
    });
}

defineScreenshots('browser from a trip', { scenario: 'sample' }, async (page, capture) => {
    await page.getByRole('tab', { name: t('tabs.trips') }).click();
    await getButton(page, /^Summer in Yosemite/).click();
    await getButton(page, t('booking.apply')).click();
    await capture('browser-trip');
});
