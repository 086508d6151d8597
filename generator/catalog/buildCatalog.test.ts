/**
 * The "umd" export condition selects a build of d3-geo that Jest can load without a transform.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["node", "umd"]}
 */
import { readText, writeFiles } from '../common/files';
import { createProject, createSolidSvg, HIKE, writeGuide } from '../testing/fixtures';
import { writeJsonFiles } from '../testing/directories';
import { buildCatalog, checkCatalog, writeCatalog } from './buildCatalog';

const PARKS_PATH = 'src/catalog/data/parks.json';

test('produces identical files from identical content', () => {
    expect(buildCatalog(createProject()).files).toEqual(buildCatalog(createProject()).files);
});

test('writes the latest content date and the evidence counts to meta.json', () => {
    const rootDirectory = createProject({
        hikes: [HIKE, { ...HIKE, id: 'exme-spur', evidence: 'secondary' }],
    });

    writeCatalog(rootDirectory);

    expect(JSON.parse(readText(rootDirectory, 'src/catalog/data/meta.json'))).toEqual({
        contentVersion: '2026.12',
        contentDate: '2026-12-01',
        bookingRuleCounts: { official: 1, secondary: 0 },
        entryStatusCounts: { official: 0, secondary: 1 },
        hikeCounts: { official: 1, secondary: 1 },
        driveCounts: { official: 0, secondary: 0 },
    });
});

test('reports the hike count and its sourced share', () => {
    expect(buildCatalog(createProject()).statistics).toContain(
        'Hikes: 1 (100% sourced: 1 official, 0 secondary)',
    );
});

test('builds an empty prose table for a language without translations', () => {
    expect(buildCatalog(createProject()).files['src/catalog/data/prose/fi.json']).toBe('{}\n');
});

test('warns about a stale translation', () => {
    const rootDirectory = createProject();
    writeJsonFiles(rootDirectory, {
        'content/translations/de/exme.json': {
            'exme.summary': { sourceHash: '00000000', text: 'Veraltet.' },
        },
    });

    expect(buildCatalog(rootDirectory).warnings).toEqual([
        'Omitted the stale de translation of exme.summary',
    ]);
});

test('keeps the previous output when a guide is invalid', () => {
    const rootDirectory = createProject();
    const { files } = writeCatalog(rootDirectory);
    writeGuide(rootDirectory, { summary: '' });

    expect(() => writeCatalog(rootDirectory)).toThrow('content/parks/exme.json: summary');
    expect(readText(rootDirectory, PARKS_PATH)).toBe(files[PARKS_PATH]);
});

describe('checkCatalog', () => {
    test('accepts current output', () => {
        const rootDirectory = createProject();
        writeCatalog(rootDirectory);

        expect(() => checkCatalog(rootDirectory)).not.toThrow();
    });

    test('rejects output that predates a guide change', () => {
        const rootDirectory = createProject();
        writeCatalog(rootDirectory);
        writeGuide(rootDirectory, { summary: 'A changed summary.' });

        expect(() => checkCatalog(rootDirectory)).toThrow(`${PARKS_PATH} is stale`);
    });

    test('rejects images that predate a poster change', () => {
        const rootDirectory = createProject();
        writeCatalog(rootDirectory);
        writeFiles(rootDirectory, {
            'content/illustrations/exme.svg': createSolidSvg(1200, 900, 'red'),
        });

        expect(() => checkCatalog(rootDirectory)).toThrow('The images of exme are stale');
    });
});
