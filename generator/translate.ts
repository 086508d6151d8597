import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { buildParks } from './catalog/buildParks';
import { readReferenceData } from './catalog/referenceData';
import { ContentError } from './common/ContentError';
import { formatJson, parseInput, readJson } from './common/files';
import { selectParkIds } from './common/official';
import { PROJECT_ROOT } from './common/paths';
import { runCommand } from './common/runCommand';
import { textSchema } from './schemas/primitives';
import { type ExportScope, exportTexts } from './translations/exportTexts';
import { getParkIds, importTexts } from './translations/importTexts';
import {
    collectParkTexts,
    type ParkTexts,
    TARGET_LANGUAGES,
} from './translations/translationFiles';

const USAGE = [
    'Usage: npm run --silent content:translate -- export <language> [--summary-only] [<park id>...]',
    '       npm run content:translate -- import <language> <file>',
];

/** Reads the texts of the parks in `parkIds`, or of all parks when it is empty. */
function readParkTexts(parkIds: string[]): ParkTexts[] {
    const data = readReferenceData(PROJECT_ROOT);
    const selectedIds = selectParkIds(data.official.registry.records, parkIds);
    return collectParkTexts(buildParks(PROJECT_ROOT, selectedIds, data), data.bookingRules);
}

function runExport(language: string, parkIds: string[], scope: ExportScope): void {
    const texts = exportTexts(PROJECT_ROOT, language, readParkTexts(parkIds), scope);
    process.stdout.write(formatJson(texts));
}

function runImport(language: string, filePath: string): void {
    const texts = readJson(process.cwd(), filePath, v.record(v.string(), textSchema));
    const filePaths = importTexts(PROJECT_ROOT, language, readParkTexts(getParkIds(texts)), texts);
    console.log(`Imported ${Object.keys(texts).length} texts into ${filePaths.length} files.`);
}

void runCommand(() => {
    const { values, positionals } = parseArgs({
        options: { 'summary-only': { type: 'boolean' } },
        allowPositionals: true,
    });
    const [action, languageArgument, ...operands] = positionals;
    if (languageArgument === undefined) {
        throw new ContentError(USAGE);
    }
    const language = parseInput(v.picklist(TARGET_LANGUAGES), languageArgument, '<language>');

    if (action === 'export') {
        runExport(language, operands, values['summary-only'] ? 'summary' : 'guide');
    } else if (action === 'import' && operands[0] !== undefined) {
        runImport(language, operands[0]);
    } else {
        throw new ContentError(USAGE);
    }
});
