import { parseArgs } from 'node:util';

import * as v from 'valibot';

import type { Park } from '../src/domain/park';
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
import { TARGET_LANGUAGES } from './translations/translationFiles';

const USAGE = [
    'Usage: npm run --silent content:translate -- export <language> [--summary-only] [<park id>...]',
    '       npm run content:translate -- import <language> <file>',
];

/** Builds the parks in `parkIds`, or all parks when it is empty. */
function readParks(parkIds: string[]): Park[] {
    const data = readReferenceData(PROJECT_ROOT);
    return buildParks(PROJECT_ROOT, selectParkIds(data.official.registry.records, parkIds), data);
}

function runExport(language: string, parkIds: string[], scope: ExportScope): void {
    const texts = exportTexts(PROJECT_ROOT, language, readParks(parkIds), scope);
    process.stdout.write(formatJson(texts));
}

function runImport(language: string, filePath: string): void {
    const texts = readJson(process.cwd(), filePath, v.record(v.string(), textSchema));
    const filePaths = importTexts(PROJECT_ROOT, language, readParks(getParkIds(texts)), texts);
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
