import { expect, test, type APIRequestContext } from '@playwright/test';
import { PARKS } from '../../src/catalog/parks';

const COLD_BUILD_TIMEOUT_MS = 600_000;

interface Manifest {
    launchAsset: { url: string };
    extra: { expoClient: { name: string } };
}

async function fetchIosManifest(request: APIRequestContext): Promise<Manifest> {
    const response = await request.get('/', {
        headers: { 'expo-platform': 'ios', accept: 'application/expo+json' },
        timeout: COLD_BUILD_TIMEOUT_MS,
    });
    await expect(response).toBeOK();
    return response.json();
}

test.describe.configure({ timeout: COLD_BUILD_TIMEOUT_MS });

test('the dev server serves the iOS manifest', async ({ request }) => {
    const { extra, launchAsset } = await fetchIosManifest(request);

    expect(extra.expoClient.name).toBe('Parkward');
    expect(launchAsset.url).toContain('/dev/phone.ts.bundle?platform=ios');
});

test('the bundle of the iOS manifest contains all 63 parks', async ({ request }) => {
    const { launchAsset } = await fetchIosManifest(request);
    // The manifest can name a LAN address, so the path is resolved against `baseURL`.
    const { pathname, search } = new URL(launchAsset.url);

    const response = await request.get(pathname + search, { timeout: COLD_BUILD_TIMEOUT_MS });

    await expect(response).toBeOK();
    const bundle = await response.text();
    const parkMatches = bundle.matchAll(/"id":\s*"(\w+)",\s*"name":\s*"[^"]+",\s*"fullName":/g);
    const parkIds = [...parkMatches].map(([, parkId]) => parkId);
    expect(parkIds).toHaveLength(63);
    expect(parkIds.sort()).toEqual(PARKS.map(({ id }) => id).sort());
});
