import {
    type ParkTexts,
    isTranslationCurrent,
    readTranslations,
    type TextTable,
} from './translationFiles';

/** `summary` covers a park's summary and reservation details; `guide` covers all of its prose. */
export type ExportScope = 'summary' | 'guide';

/** Returns the English texts that lack a current translation, each distinct text once. */
export function exportTexts(
    rootDirectory: string,
    language: string,
    parks: ParkTexts[],
    scope: ExportScope,
): TextTable {
    const pendingTexts: TextTable = {};
    const seenTexts = new Set<string>();
    for (const park of parks) {
        const translations = readTranslations(rootDirectory, language, park.id);
        const summaryTextIds = [`${park.id}.summary`, `${park.id}.reservation.details`];
        for (const [textId, englishText] of Object.entries(park.englishTexts)) {
            const isInScope = scope === 'guide' || summaryTextIds.includes(textId);
            const isPending = !isTranslationCurrent(translations[textId], englishText);
            if (isInScope && isPending && !seenTexts.has(englishText)) {
                pendingTexts[textId] = englishText;
                seenTexts.add(englishText);
            }
        }
    }
    return pendingTexts;
}
