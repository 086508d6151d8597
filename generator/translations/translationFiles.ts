import * as v from 'valibot';

import type { BookingRule } from '../../src/domain/bookingRule';
import { LANGUAGES } from '../../src/domain/language';
import type { Park } from '../../src/domain/park';
import { mapBookingRuleProse, mapParkProse, type ProseTransform } from '../../src/domain/parkProse';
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

/** The translatable texts of one park and of its booking rules. */
export interface ParkTexts {
    id: string;
    englishTexts: TextTable;
}

export function collectParkTexts(parks: Park[], bookingRules: BookingRule[]): ParkTexts[] {
    return parks.map((park) => {
        const englishTexts: TextTable = {};
        const collectText: ProseTransform = (textId, englishText) => {
            englishTexts[textId] = englishText;
            return englishText;
        };
        mapParkProse(park, collectText);
        for (const rule of bookingRules.filter(({ parkId }) => parkId === park.id)) {
            mapBookingRuleProse(rule, collectText);
        }
        return { id: park.id, englishTexts };
    });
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
