import { expect, test, type Page } from '@playwright/test';
import { openPreview, type PreviewQuery } from '../browser/preview';
import { createTranslator } from '../browser/translator';

const themes = (process.env.SCREENSHOT_THEMES ?? 'light,dark').split(',');
const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const fontScale = process.env.SCREENSHOT_FONT_SCALE ?? '1';
const size = process.env.SCREENSHOT_SIZE ?? '390x844';
const ANIMATION_DURATION_MS = 700;

export const t = createTranslator(language);

type Capture = (name: string) => Promise<void>;

/** Opens the preview with `query`. Each `capture` call in `runSteps` writes one PNG per theme. */
export function defineScreenshots(
    title: string,
    query: PreviewQuery,
    runSteps: (page: Page, capture: Capture) => Promise<void>,
) {
    test(title, async ({ page }) => {
        const pageErrors: string[] = [];
        page.on('pageerror', (error) => {
            console.error(error);
            pageErrors.push(error.message);
        });
        const [width = 0, height = 0] = size.split('x').map(Number);
        await page.setViewportSize({ width, height });
        await openPreview(page, { language, fontScale, ...query });

        await runSteps(page, async (name) => {
            for (const theme of themes) {
                await page.emulateMedia({ colorScheme: theme as 'light' | 'dark' });
                await waitUntilRendered(page);
                await page.waitForTimeout(ANIMATION_DURATION_MS);
                await page.screenshot({
                    path: `screenshots/${language}-${size}-${fontScale}/${name}-${theme}.png`,
                });
            }
        });

        expect(pageErrors).toEqual([]);
    });
}

/** Waits for deferred renders, and then for the pictures that they add. */
async function waitUntilRendered(page: Page) {
    await page.evaluate(async () => {
        await scheduler.postTask(() => {}, { priority: 'background' });
        const images = [...document.images];
        images.forEach((image) => (image.loading = 'eager'));
        await Promise.allSettled(images.map((image) => image.decode()));
    });
}
