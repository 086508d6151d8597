import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFeedAdSlot, FEED_TIMEOUT_MS } from '../../src/services/device/feedAdSlot';
import { buildAd } from '../support/ads';

// This file runs in plain Node, because the React Native presets replace `fetch` with a stub.
jest.mock('expo-image', () => ({}));
jest.mock('react-native', () => ({}));

const FEED_TEXT = JSON.stringify({ version: 1, ads: [buildAd()] });
const nodeFetch = globalThis.fetch;
// The test server has no certificate, so each https request is sent to it as http.
const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) => nodeFetch(String(url).replace('https:', 'http:'), init));

let server: Server | undefined;

async function startServer(sendResponse: (response: ServerResponse) => void) {
    const requests: IncomingMessage[] = [];
    server = createServer((request, response) => {
        requests.push(request);
        sendResponse(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;
    return { feedUrl: `https://127.0.0.1:${port}/ads.json`, requests };
}

afterEach(() => {
    jest.useRealTimers();
    fetchSpy.mockClear();
    server?.closeAllConnections();
    server?.close();
});

test('loads the ads of the feed', async () => {
    const { feedUrl } = await startServer((response) => response.end(FEED_TEXT));

    expect(await createFeedAdSlot(feedUrl).load()).toEqual([buildAd()]);
});

test('loads a feed that starts with a byte order mark', async () => {
    const { feedUrl } = await startServer((response) => response.end(`\uFEFF${FEED_TEXT}`));

    expect(await createFeedAdSlot(feedUrl).load()).toEqual([buildAd()]);
});

test('sends one GET request without parameters', async () => {
    const { feedUrl, requests } = await startServer((response) => response.end(FEED_TEXT));

    await createFeedAdSlot(feedUrl).load();

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual(['GET /ads.json']);
});

test('disables cookies', async () => {
    const { feedUrl } = await startServer((response) => response.end(FEED_TEXT));

    await createFeedAdSlot(feedUrl).load();

    expect(fetchSpy.mock.lastCall?.[1]).toMatchObject({ credentials: 'omit' });
});

test.each([undefined, ''])('has no ads when feedUrl is %p', async (feedUrl) => {
    expect(await createFeedAdSlot(feedUrl).load()).toEqual([]);
});

test('needs no consent without a feedUrl', () => {
    expect(createFeedAdSlot(undefined).consent).toBe('not_applicable');
});

test('rejects an http feedUrl without sending a request', async () => {
    const { feedUrl, requests } = await startServer((response) => response.end(FEED_TEXT));

    const result = createFeedAdSlot(feedUrl.replace('https:', 'http:')).load();

    await expect(result).rejects.toThrow('does not use https');
    expect(requests).toEqual([]);
});

test.each<[string, (response: ServerResponse) => void, string]>([
    ['refuses the request', (response) => response.writeHead(403).end(FEED_TEXT), 'status 403'],
    ['closes the connection', (response) => response.destroy(), 'fetch failed'],
    ['returns HTML', (response) => response.end('<html></html>'), 'JSON'],
    ['returns JSON of another shape', (response) => response.end('{"version": 1}'), '"ads"'],
])('rejects when the server %s', async (_description, sendResponse, message) => {
    const { feedUrl } = await startServer(sendResponse);

    await expect(createFeedAdSlot(feedUrl).load()).rejects.toThrow(message);
});

test('follows no redirect', async () => {
    const { feedUrl, requests } = await startServer((response) =>
        response.writeHead(302, { location: '/other.json' }).end(),
    );

    await expect(createFeedAdSlot(feedUrl).load()).rejects.toThrow('fetch failed');
    expect(requests).toHaveLength(1);
});

test('rejects when the response is incomplete at the timeout', async () => {
    const { feedUrl } = await startServer((response) => response.write('{'));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

    const result = createFeedAdSlot(feedUrl).load();
    await fetchSpy.mock.results[0]?.value;
    jest.advanceTimersByTime(FEED_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
