import { buildProjectParks, CAMPGROUND, createProject, writeGuide } from '../testing/fixtures';
import { buildProse, type Prose } from './buildProse';
import { type ExportScope, exportTexts } from './exportTexts';
import { importTexts } from './importTexts';
import { collectParkTexts, type TextTable } from './translationFiles';

const SAME_SEASON_CAMPGROUNDS = [
    { ...CAMPGROUND, id: 'exme-east' },
    { ...CAMPGROUND, id: 'exme-west' },
];

function readParkTexts(rootDirectory: string) {
    return collectParkTexts(buildProjectParks(rootDirectory), []);
}

function exportGermanTexts(rootDirectory: string, scope: ExportScope): TextTable {
    return exportTexts(rootDirectory, 'de', readParkTexts(rootDirectory), scope);
}

function importGermanTexts(rootDirectory: string, texts: TextTable): void {
    importTexts(rootDirectory, 'de', readParkTexts(rootDirectory), texts);
}

function buildGermanProse(rootDirectory: string): Prose {
    return buildProse(rootDirectory, 'de', readParkTexts(rootDirectory));
}

test('collectParkTexts includes the notes of the park’s booking rules', () => {
    const rule = { id: 'exme-camp', parkId: 'exme', note: 'Fills early.', releases: [] };

    const [{ englishTexts }] = collectParkTexts(buildProjectParks(createProject()), [rule]);

    expect(englishTexts['exme.bookingRules.exme-camp.note']).toBe('Fills early.');
});

describe('exportTexts', () => {
    test('limits the summary scope to the summary and reservation details', () => {
        expect(exportGermanTexts(createProject(), 'summary')).toEqual({
            'exme.summary': 'A flat-topped mountain.',
            'exme.reservation.details': 'No reservation is needed.',
        });
    });

    test('addresses entries by id and other list items by index', () => {
        expect(exportGermanTexts(createProject(), 'guide')).toMatchObject({
            'exme.hikes.exme-rim-trail.summary': 'A level walk along the rim.',
            'exme.practicalTips.1': 'Bring a hat.',
        });
    });

    test('omits proper names', () => {
        expect(Object.values(exportGermanTexts(createProject(), 'guide'))).not.toContain(
            'Rim Trail',
        );
    });

    test('lists a repeated text once', () => {
        const texts = exportGermanTexts(
            createProject({ campgrounds: SAME_SEASON_CAMPGROUNDS }),
            'guide',
        );

        expect(Object.values(texts).filter((text) => text === 'All year')).toHaveLength(1);
    });

    test('omits a text that has a current translation', () => {
        const rootDirectory = createProject();
        importGermanTexts(rootDirectory, { 'exme.summary': 'Ein Tafelberg.' });

        expect(Object.keys(exportGermanTexts(rootDirectory, 'summary'))).toEqual([
            'exme.reservation.details',
        ]);
    });

    test('lists a text whose translation is stale', () => {
        const rootDirectory = createProject();
        importGermanTexts(rootDirectory, { 'exme.summary': 'Ein Tafelberg.' });
        writeGuide(rootDirectory, { summary: 'A canyon.' });

        expect(exportGermanTexts(rootDirectory, 'summary')['exme.summary']).toBe('A canyon.');
    });
});

describe('importTexts', () => {
    test('applies a translation to every id with the same English text', () => {
        const rootDirectory = createProject({ campgrounds: SAME_SEASON_CAMPGROUNDS });

        importGermanTexts(rootDirectory, { 'exme.campgrounds.exme-east.season': 'Ganzjährig' });

        expect(buildGermanProse(rootDirectory).texts).toEqual({
            'exme.campgrounds.exme-east.season': 'Ganzjährig',
            'exme.campgrounds.exme-west.season': 'Ganzjährig',
        });
    });

    test('keeps earlier translations', () => {
        const rootDirectory = createProject();
        importGermanTexts(rootDirectory, { 'exme.summary': 'Ein Tafelberg.' });

        importGermanTexts(rootDirectory, { 'exme.practicalTips.0': 'Wasser mitnehmen.' });

        expect(buildGermanProse(rootDirectory).texts['exme.summary']).toBe('Ein Tafelberg.');
    });

    test('rejects an unknown text id', () => {
        expect(() => importGermanTexts(createProject(), { 'exme.name': 'Mesa' })).toThrow(
            'Unknown text id "exme.name"',
        );
    });
});

describe('buildProse', () => {
    test('omits and reports a translation whose English text changed', () => {
        const rootDirectory = createProject();
        importGermanTexts(rootDirectory, { 'exme.summary': 'Ein Tafelberg.' });
        writeGuide(rootDirectory, { summary: 'A canyon.' });

        expect(buildGermanProse(rootDirectory)).toEqual({
            language: 'de',
            texts: {},
            staleTextIds: ['exme.summary'],
        });
    });
});
