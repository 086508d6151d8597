import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/chromium';

const baseURL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

export default defineConfig({
    // The first page load waits for Metro to build the bundle.
    timeout: 300_000,
    expect: { timeout: 20_000 },
    workers: 2,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL,
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    },
    projects: [
        // One worker, because Metro delays the preview while it builds the iOS bundle.
        { name: 'flows', testDir: 'test/e2e', workers: 1, timeout: 600_000 },
        { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    ],
    webServer: {
        command: 'npm run dev',
        url: `${baseURL}/status`,
        reuseExistingServer: !process.env.CI,
        timeout: 120_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
});
