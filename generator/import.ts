import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { ContentError } from './common/ContentError';
import { parseInput } from './common/files';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';
import { importSnapshots } from './importer/importSnapshots';
import { localDateSchema } from './schemas/primitives';

const USAGE = 'Usage: npm run content:import -- <directory> [--date YYYY-MM-DD]';

void runCommand(() => {
    const { values, positionals } = parseArgs({
        options: { date: { type: 'string' } },
        allowPositionals: true,
    });
    const [snapshotDirectory] = positionals;
    if (snapshotDirectory === undefined) {
        throw new ContentError([USAGE]);
    }
    const retrievedOn = parseInput(v.optional(localDateSchema), values.date, '--date');

    const statuses = importSnapshots(PROJECT_ROOT, snapshotDirectory, retrievedOn);
    for (const [dataSetName, status] of Object.entries(statuses)) {
        console.log(`${dataSetName}: ${status}`);
    }
});
