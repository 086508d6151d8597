import { writeFiles } from '../common/files';
import type { Guide } from '../schemas/guide';
import { CAMPGROUND, createProject, GUIDE, HIKE, PARK_ID } from '../testing/fixtures';
import { readGuide } from './readGuide';
import { readReferenceData } from './referenceData';

function readProjectGuide(rootDirectory: string): Guide {
    return readGuide(rootDirectory, PARK_ID, readReferenceData(rootDirectory));
}

test('returns a valid guide', () => {
    expect(readProjectGuide(createProject())).toEqual(GUIDE);
});

test.each<[string, Partial<Guide>, string]>([
    ['the id of another park', { id: 'other' }, 'id'],
    ['a hike without a source', { hikes: [{ ...HIKE, sourceUrl: '' }] }, 'hikes.0.sourceUrl'],
    ['a zero distance', { hikes: [{ ...HIKE, distanceMi: 0 }] }, 'hikes.0.distanceMi'],
    ['a duplicate id', { hikes: [HIKE, HIKE] }, 'hikes.1.id'],
    ['an id without the park prefix', { hikes: [{ ...HIKE, id: 'rim' }] }, 'hikes.0.id'],
    ['a duplicate month', { bestMonths: [5, 5] }, 'bestMonths'],
    ['an empty section without a reason', { emptySections: {} }, 'emptySections.drives'],
    [
        'a reason for a section that has entries',
        { emptySections: { hikes: 'None.', drives: 'None.' } },
        'emptySections.hikes',
    ],
    ['a site count of 0', { campgrounds: [{ ...CAMPGROUND, sites: 0 }] }, 'campgrounds.0.sites'],
    [
        'a reservable campground without a link',
        { campgrounds: [{ ...CAMPGROUND, reservable: true }] },
        'campgrounds.0.reserveUrl',
    ],
    [
        'an unknown officialId',
        { campgrounds: [{ ...CAMPGROUND, officialId: 'CAMP-9' }] },
        'campgrounds.0.officialId',
    ],
    [
        'an unknown bookingRuleId',
        { campgrounds: [{ ...CAMPGROUND, bookingRuleId: 'exme-none' }] },
        'campgrounds.0.bookingRuleId',
    ],
    [
        'a required reservation without rules',
        { reservation: { ...GUIDE.reservation, status: 'required' } },
        'reservation.rules',
    ],
])('rejects %s, naming the park and field', (_title, overrides, expectedField) => {
    expect(() => readProjectGuide(createProject(overrides))).toThrow(
        `content/parks/exme.json: ${expectedField}: `,
    );
});

test('names the file that has malformed JSON', () => {
    const rootDirectory = createProject();
    writeFiles(rootDirectory, { 'content/parks/exme.json': '{' });

    expect(() => readProjectGuide(rootDirectory)).toThrow(
        'content/parks/exme.json: (root): Invalid JSON',
    );
});
