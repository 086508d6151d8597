import * as v from 'valibot';

import { LANGUAGES } from '../../src/domain/language';
import type { Park } from '../../src/domain/park';
import { mapParkProse } from '../../src/domain/parkProse';
import { hasFile, readJson } from '../common/files';
import { hashText } from '../common/hash';
import { getTranslationPath } from '../common/paths';
import { textSchema } from '../schemas/primitives';

export const TARGET_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

const translationSchema = v.strictObject({
    sourceHash: v.pipe(v.string(), v.hexadecimal(), v.length(8)),
    text: textSchema,
});
export type Translation = v.InferOutput<typeof translationSchema>;

/** Texts keyed by text id. */
export type TextTable = Record<string, string>;

export function getEnglishTexts(park: Park): TextTable {
    const texts: TextTable = {};
    mapParkProse(park, (textId, englishText) => {
        texts[textId] = englishText;
        return englishText;
    });
    return texts;
}

/** Returns the stored translations of one park, keyed by text id. */
export function readTranslations(
    rootDirectory: string,
    language: string,
    parkId: string,
): Record<string, Translation> {
    const filePath = getTranslationPath(language, parkId);
    return hasFile(rootDirectory, filePath)
        ? readJson(rootDirectory, filePath, v.record(v.string(), translationSchema))
        : {};
}

export function isTranslationCurrent(
    translation: Translation | undefined,
    englishText: string | undefined,
): boolean {
    return englishText !== undefined && translation?.sourceHash === hashText(englishText);
}
