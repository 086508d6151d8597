import { ContentError, mapCollectingProblems } from '../common/ContentError';
import { type FileMap, formatJson, writeFiles } from '../common/files';
import { hashText } from '../common/hash';
import { getTranslationPath } from '../common/paths';
import {
    type ParkTexts,
    readTranslations,
    type TextTable,
    type Translation,
} from './translationFiles';

/** Returns the distinct park ids that prefix the text ids of `texts`. */
export function getParkIds(texts: TextTable): string[] {
    return [...new Set(Object.keys(texts).map((textId) => textId.replace(/\..*/, '')))];
}

function indexByEnglishText(translatedTexts: TextTable, parks: ParkTexts[]): Map<string, string> {
    const englishTexts = new Map(parks.flatMap((park) => Object.entries(park.englishTexts)));
    const entries = mapCollectingProblems(Object.entries(translatedTexts), ([textId, text]) => {
        const englishText = englishTexts.get(textId);
        if (englishText === undefined) {
            throw new ContentError([`Unknown text id "${textId}"`]);
        }
        return [englishText, text] as const;
    });
    return new Map(entries);
}

/**
 * Stores `translatedTexts` and returns the paths written. Within the parks that the table
 * mentions, a translation also applies to every other id with the same English text. Entries
 * whose id no longer exists are removed.
 */
export function importTexts(
    rootDirectory: string,
    language: string,
    parks: ParkTexts[],
    translatedTexts: TextTable,
): string[] {
    const textsByEnglish = indexByEnglishText(translatedTexts, parks);
    const parkIds = getParkIds(translatedTexts);

    const files: FileMap = {};
    for (const park of parks.filter(({ id }) => parkIds.includes(id))) {
        const storedTranslations = readTranslations(rootDirectory, language, park.id);
        const translations: Record<string, Translation> = {};
        for (const [textId, englishText] of Object.entries(park.englishTexts)) {
            const text = translatedTexts[textId] ?? textsByEnglish.get(englishText);
            const storedTranslation = storedTranslations[textId];
            if (text !== undefined) {
                translations[textId] = { sourceHash: hashText(englishText), text };
            } else if (storedTranslation) {
                translations[textId] = storedTranslation;
            }
        }
        files[getTranslationPath(language, park.id)] = formatJson(translations);
    }
    writeFiles(rootDirectory, files);
    return Object.keys(files);
}
