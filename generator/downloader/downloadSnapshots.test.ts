import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { readText } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import { importSnapshots } from '../importer/importSnapshots';
import { createTemporaryDirectory } from '../testing/directories';
import { type DownloadOptions, downloadSnapshots } from './downloadSnapshots';

interface Reply {
    status: number;
    body: unknown;
}

/** Returning `null` leaves the request unanswered. */
type Handler = (url: URL, request: IncomingMessage) => Reply | null;

const API_KEY = 'test-key';
const PARKS = [
    {
        parkCode: 'twin',
        url: 'https://example.com/twin',
        contacts: { phoneNumbers: [] },
        entranceFees: [],
        entrancePasses: [],
    },
];
const CAMPGROUNDS = Array.from({ length: 120 }, (_, index) => ({
    id: `CAMP-${index}`,
    parkCode: 'twin',
    name: `Camp ${index}`,
    campsites: { totalSites: '5' },
}));

let server: Server;
let handler: jest.Mock<Reply | null, Parameters<Handler>>;
let outputDirectory: string;

/** Reports 10 visits a month for unit EAST, with only three months of 2026 published. */
function serveVisitation({ searchParams }: URL): Reply {
    const monthCount = searchParams.get('startYear') === '2026' ? 3 : 12;
    const records = Array.from({ length: monthCount }, (_, index) => ({
        UnitCode: 'EAST',
        Month: index + 1,
        RecreationVisitors: 10,
    }));
    return { status: 200, body: searchParams.get('unitCodes') === 'EAST' ? records : [] };
}

function serveRequest(url: URL, request: IncomingMessage): Reply {
    if (url.pathname === '/stats/visitation') {
        return serveVisitation(url);
    }
    if (request.headers['x-api-key'] !== API_KEY) {
        return { status: 403, body: { error: { code: 'API_KEY_INVALID' } } };
    }
    const allRecords = url.pathname === '/api/parks' ? PARKS : CAMPGROUNDS;
    const records = allRecords.filter(
        ({ parkCode }) => parkCode === url.searchParams.get('parkCode'),
    );
    const start = Number(url.searchParams.get('start'));
    const data = records.slice(start, start + Number(url.searchParams.get('limit')));
    return { status: 200, body: { total: String(records.length), data } };
}

function runDownload(overrides: Partial<DownloadOptions> = {}): Promise<void> {
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return downloadSnapshots({ east: { agencyCode: 'twin' } }, outputDirectory, {
        apiKey: API_KEY,
        apiUrl: `${origin}/api`,
        statisticsUrl: `${origin}/stats`,
        endYear: 2026,
        timeoutMs: 30_000,
        retryDelaysMs: [0, 0],
        ...overrides,
    });
}

beforeEach(async () => {
    outputDirectory = createTemporaryDirectory();
    handler = jest.fn<Reply | null, Parameters<Handler>>(serveRequest);
    server = createServer((request, response) => {
        const reply = handler(new URL(`http://127.0.0.1${request.url}`), request);
        if (reply) {
            response.writeHead(reply.status).end(JSON.stringify(reply.body));
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
});

test('downloads every page', async () => {
    await runDownload();

    const { data } = JSON.parse(readText(outputDirectory, SNAPSHOT_PATHS.campgrounds));
    expect(data).toEqual(CAMPGROUNDS);
});

test('writes snapshots that the importer accepts', async () => {
    await runDownload();

    expect(importSnapshots(createTemporaryDirectory(), outputDirectory)).toMatchObject({
        contacts: 'updated',
        fees: 'updated',
        campgrounds: 'updated',
        annualVisitors: 'updated',
        monthlyVisitors: 'updated',
    });
});

test('ends the annual visits at the latest complete year', async () => {
    await runDownload();

    expect(readText(outputDirectory, SNAPSHOT_PATHS.annualVisits)).toMatch(/\neast,2025,120\n$/);
});

test('sends the API key only to the data API', async () => {
    await runDownload();

    const keyedPaths = handler.mock.calls
        .filter(([, request]) => request.headers['x-api-key'])
        .map(([url]) => url.pathname);
    expect(new Set(keyedPaths)).toEqual(new Set(['/api/parks', '/api/campgrounds']));
});

test('retries after a server error', async () => {
    handler.mockReturnValueOnce({ status: 503, body: {} });

    await runDownload();

    expect(JSON.parse(readText(outputDirectory, SNAPSHOT_PATHS.parks)).data).toEqual(PARKS);
});

test('fails after the last retry', async () => {
    handler.mockReturnValue({ status: 500, body: {} });

    await expect(runDownload()).rejects.toThrow('/api/parks: HTTP 500');
    expect(handler).toHaveBeenCalledTimes(3);
});

test('does not retry after exceeding the rate limit', async () => {
    handler.mockReturnValue({ status: 429, body: { error: { code: 'OVER_RATE_LIMIT' } } });

    await expect(runDownload()).rejects.toThrow('retry in one hour');
    expect(handler).toHaveBeenCalledTimes(1);
});

test('reports the error code of a rejected key', async () => {
    await expect(runDownload({ apiKey: 'other-key' })).rejects.toThrow('HTTP 403: API_KEY_INVALID');
});

test('reports a timeout', async () => {
    handler.mockReturnValue(null);

    await expect(runDownload({ timeoutMs: 20 })).rejects.toThrow('TimeoutError');
});

test('rejects an empty page before the total is reached', async () => {
    handler.mockReturnValue({ status: 200, body: { total: '5', data: [] } });

    await expect(runDownload()).rejects.toThrow('Empty page at start=0 with total=5');
});

test('writes nothing when the visitation of a park is missing', async () => {
    handler.mockImplementation((url, request) =>
        url.pathname === '/stats/visitation'
            ? { status: 200, body: [] }
            : serveRequest(url, request),
    );

    await expect(runDownload()).rejects.toThrow('No complete year for park id "east"');
    expect(readdirSync(outputDirectory)).toEqual([]);
});
