import { test as baseTest, expect } from '@playwright/test';

/** Also fails a test during which the app throws an uncaught error. */
export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        const pageErrors: Error[] = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        await runTest(page);
        expect(pageErrors).toEqual([]);
    },
});
