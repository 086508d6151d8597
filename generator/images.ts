// Usage: npm run content:images -- [--all] [<park id>...]
// Changed posters are always rendered. The arguments add unchanged ones.
import { parseArgs } from 'node:util';

import { readRegistry, selectParkIds } from './common/official';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';
import { renderImages } from './pictures/renderImages';

void runCommand(async () => {
    const { values, positionals } = parseArgs({
        options: { all: { type: 'boolean' } },
        allowPositionals: true,
    });
    const isForced = values.all || positionals.length > 0;
    const forcedParkIds = isForced ? selectParkIds(readRegistry(PROJECT_ROOT), positionals) : [];

    const { renderedParkIds, totalBytes } = await renderImages(PROJECT_ROOT, forcedParkIds);
    const megabytes = (totalBytes / 1_000_000).toFixed(1);
    console.log(`Rendered ${renderedParkIds.length} parks. All pictures total ${megabytes} MB.`);
});
