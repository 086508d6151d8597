// Usage: tsx generator/check.ts [<park id>...]
import { readGuide } from './catalog/readGuide';
import { readReferenceData } from './catalog/referenceData';
import { mapCollectingProblems } from './common/ContentError';
import { selectParkIds } from './common/official';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';

void runCommand(() => {
    const data = readReferenceData(PROJECT_ROOT);
    const parkIds = selectParkIds(data.official.registry.records, process.argv.slice(2));
    const guides = mapCollectingProblems(parkIds, (id) => readGuide(PROJECT_ROOT, id, data));
    for (const { id, hikes, drives, campgrounds } of guides) {
        console.log(
            `${id}: valid (${hikes.length} hikes, ${drives.length} drives, ${campgrounds.length} campgrounds)`,
        );
    }
});
