import { CORRECTIONS_PATH } from '../common/paths';
import { writeJsonFiles } from '../testing/directories';
import { buildProjectParks, CAMPGROUND, createProject, writeDataSet } from '../testing/fixtures';

test.each([
    ['the official site count by default', {}, 40],
    ['the site count of the guide when present', { sites: 12 }, 12],
    ['null when the guide marks the site count unknown', { sites: null }, null],
    ['null when no source has a site count', { officialId: undefined }, null],
])('uses %s', (_title, overrides, expectedSites) => {
    const rootDirectory = createProject({ campgrounds: [{ ...CAMPGROUND, ...overrides }] });

    expect(buildProjectParks(rootDirectory)[0]?.campgrounds[0]?.sites).toBe(expectedSites);
});

test('derives the season range of a campground', () => {
    const rootDirectory = createProject({
        campgrounds: [{ ...CAMPGROUND, season: 'May to June' }],
    });

    expect(buildProjectParks(rootDirectory)[0]?.campgrounds[0]?.seasonRange).toEqual({
        from: '05-01',
        to: '06-30',
    });
});

test('links to the Recreation.gov gateway', () => {
    expect(buildProjectParks(createProject())[0]?.reserveUrl).toBe(
        'https://www.recreation.gov/camping/gateways/1234',
    );
});

test('links to a Recreation.gov search when the gateway is unknown', () => {
    const rootDirectory = createProject();
    writeDataSet(rootDirectory, 'gateways', {});

    expect(buildProjectParks(rootDirectory)[0]?.reserveUrl).toBe(
        'https://www.recreation.gov/search?q=Example%20Mesa%20National%20Park',
    );
});

test('prefers a correction to the imported value', () => {
    const rootDirectory = createProject();
    writeJsonFiles(rootDirectory, {
        [CORRECTIONS_PATH]: { exme: { phone: '+14355550199', reason: 'Renumbered.' } },
    });

    expect(buildProjectParks(rootDirectory)[0]?.phone).toBe('+14355550199');
});

test('rejects a park that has no fee record', () => {
    const rootDirectory = createProject();
    writeDataSet(rootDirectory, 'fees', {});

    expect(() => buildProjectParks(rootDirectory)).toThrow(
        'content/official/fees.json: records.exme: Missing record',
    );
});
