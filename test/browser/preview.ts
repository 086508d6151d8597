import { expect, type Page } from '@playwright/test';

export type PreviewQuery = Record<string, string>;

/** Opens the preview with the safe-area insets of a phone, and waits for the first screen. */
export async function openPreview(page: Page, query: PreviewQuery = {}) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    // Without Metro's socket, a source edit cannot reload the page during a test.
    await page.routeWebSocket(/./, () => {});
    await page.goto(`/preview.html?${new URLSearchParams(query)}`);
    await waitForFirstScreen(page);
}

export async function reloadPreview(page: Page) {
    await page.reload();
    await waitForFirstScreen(page);
}

async function waitForFirstScreen(page: Page) {
    await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name }).first();
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).click();
}

/**
 * Returns the top sheet once it is inside the viewport. An earlier click makes Playwright scroll
 * the sheet's clipped container, which displaces the sheet.
 */
export async function waitForSheet(page: Page, title?: string) {
    const sheet = page.getByRole('dialog', { name: title }).last();
    // A fractional height can keep the ratio just below 1.
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
    return sheet;
}

/** Selects a date or time in the picker that the button `name` opens. */
export async function pickValue(page: Page, name: string | RegExp, value: string) {
    await getButton(page, name).click();
    const sheet = await waitForSheet(page);
    await sheet.getByTestId('pickerInput').fill(value);
    await sheet.getByRole('button').last().click();
    await page.getByTestId('pickerInput').waitFor({ state: 'detached' });
}

/** Scrolls the content at the centre of the screen by `distance` pixels. */
export async function scrollContent(page: Page, distance: number) {
    const { width, height } = page.viewportSize()!;
    await page.mouse.move(width / 2, height * 0.6);
    await page.mouse.wheel(0, distance);
    await page.waitForTimeout(400);
}
