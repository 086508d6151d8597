import {
    type ParkTexts,
    isTranslationCurrent,
    readTranslations,
    type TextTable,
} from './translationFiles';

export interface Prose {
    language: string;
    texts: TextTable;
    /** Translations that `texts` omits, because their English source changed or was removed. */
    staleTextIds: string[];
}

export function buildProse(rootDirectory: string, language: string, parks: ParkTexts[]): Prose {
    const prose: Prose = { language, texts: {}, staleTextIds: [] };
    for (const { id, englishTexts } of parks) {
        const translations = readTranslations(rootDirectory, language, id);
        for (const [textId, translation] of Object.entries(translations)) {
            if (isTranslationCurrent(translation, englishTexts[textId])) {
                prose.texts[textId] = translation.text;
            } else {
                prose.staleTextIds.push(textId);
            }
        }
    }
    return prose;
}
