// Usage: NPS_API_KEY=<key> npm run content:download
import path from 'node:path';

import { ContentError } from './common/ContentError';
import { readRegistry } from './common/official';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';
import { downloadSnapshots } from './downloader/downloadSnapshots';

const OUTPUT_DIRECTORY = 'snapshots';

void runCommand(async () => {
    const apiKey = process.env.NPS_API_KEY;
    if (!apiKey) {
        throw new ContentError(['The environment variable NPS_API_KEY is not set']);
    }
    await downloadSnapshots(readRegistry(PROJECT_ROOT), path.join(PROJECT_ROOT, OUTPUT_DIRECTORY), {
        apiKey,
        apiUrl: process.env.NPS_API_URL ?? 'https://developer.nps.gov/api/v1',
        statisticsUrl: process.env.NPS_STATS_URL ?? 'https://irmaservices.nps.gov/v3/rest/stats',
        endYear: new Date().getUTCFullYear() - 1,
        timeoutMs: 60_000,
        retryDelaysMs: [2_000, 8_000, 30_000],
    });
    console.log(`Downloaded. Next: npm run content:import -- ${OUTPUT_DIRECTORY}`);
});
