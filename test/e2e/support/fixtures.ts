import { test as baseTest, expect } from '@playwright/test';

/** Also fails a test during which the app throws an uncaught error. */
export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        const pageErrors: Error[] = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        // React reports an error that the error boundary catches only to the console.
        page.on('console', (message) => {
            if (message.type() === 'error') {
                console.error(message.text());
            }
        });
        await runTest(page);
        expect(pageErrors).toEqual([]);
    },
});
