// Usage: npm run content:build -- [--check]
import { parseArgs } from 'node:util';

import { checkCatalog, writeCatalog } from './catalog/buildCatalog';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';

void runCommand(() => {
    const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
    const catalog = values.check ? checkCatalog(PROJECT_ROOT) : writeCatalog(PROJECT_ROOT);
    for (const warning of catalog.warnings) {
        console.warn(warning);
    }
    console.log(catalog.statistics.join('\n'));
});
