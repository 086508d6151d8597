// Usage: tsx generator/check.ts [<park id>...]
import { readGuide } from './catalog/readGuide';
import { readReferenceData } from './catalog/referenceData';
import { mapCollectingProblems } from './common/ContentError';
import { assertKnownParkIds } from './common/official';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';

void runCommand(() => {
    const data = readReferenceData(PROJECT_ROOT);
    const allParkIds = Object.keys(data.official.registry.records);
    const requestedIds = process.argv.slice(2);
    assertKnownParkIds(requestedIds, allParkIds);

    const parkIds = requestedIds.length > 0 ? requestedIds : allParkIds;
    const guides = mapCollectingProblems(parkIds, (id) => readGuide(PROJECT_ROOT, id, data));
    for (const { id, hikes, drives, campgrounds } of guides) {
        console.log(
            `${id}: valid (${hikes.length} hikes, ${drives.length} drives, ${campgrounds.length} campgrounds)`,
        );
    }
});
