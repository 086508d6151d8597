import { weakMapMemoize } from '@reduxjs/toolkit';
import type { BookingRule } from '../domain/bookingRule';
import type { Language } from '../domain/language';
import type { Park } from '../domain/park';
import { mapBookingRuleProse, mapParkProse, type ProseTransform } from '../domain/parkProse';
import { getPark } from './parks';

/** Translations by text id. */
type ProseTable = Record<string, string>;

// A table is evaluated only when its language is used.
const PROSE_LOADERS: Record<Exclude<Language, 'en'>, () => ProseTable> = {
    es: () => require('./data/prose/es.json'),
    fr: () => require('./data/prose/fr.json'),
    de: () => require('./data/prose/de.json'),
    it: () => require('./data/prose/it.json'),
    pt: () => require('./data/prose/pt.json'),
    nl: () => require('./data/prose/nl.json'),
    sv: () => require('./data/prose/sv.json'),
    da: () => require('./data/prose/da.json'),
    nb: () => require('./data/prose/nb.json'),
    fi: () => require('./data/prose/fi.json'),
    pl: () => require('./data/prose/pl.json'),
    cs: () => require('./data/prose/cs.json'),
    ru: () => require('./data/prose/ru.json'),
    uk: () => require('./data/prose/uk.json'),
    tr: () => require('./data/prose/tr.json'),
    ar: () => require('./data/prose/ar.json'),
    he: () => require('./data/prose/he.json'),
    hi: () => require('./data/prose/hi.json'),
    th: () => require('./data/prose/th.json'),
    vi: () => require('./data/prose/vi.json'),
    id: () => require('./data/prose/id.json'),
    ja: () => require('./data/prose/ja.json'),
    ko: () => require('./data/prose/ko.json'),
    'zh-Hans': () => require('./data/prose/zh-Hans.json'),
    'zh-Hant': () => require('./data/prose/zh-Hant.json'),
};

/** Equal arguments return the same object. */
export const getLocalizedPark = weakMapMemoize((parkId: string, language: Language): Park =>
    language === 'en'
        ? getPark(parkId)
        : mapParkProse(getPark(parkId), createProseTransform(language)),
);

export function localizeBookingRule(rule: BookingRule, language: Language): BookingRule {
    return mapBookingRuleProse(rule, createProseTransform(language));
}

/** A text without a translation stays in English. */
function createProseTransform(language: Language): ProseTransform {
    const translations = language === 'en' ? {} : PROSE_LOADERS[language]();
    return (textId, englishText) => translations[textId] ?? englishText;
}
