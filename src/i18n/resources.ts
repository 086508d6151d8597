import type { Language } from '../domain/language';
import type english from './locales/en.json';

export type Strings = typeof english;

// A locale is evaluated only when its language is used.
const STRING_LOADERS: Record<Language, () => Strings> = {
    en: () => require('./locales/en.json'),
    es: () => require('./locales/es.json'),
    fr: () => require('./locales/fr.json'),
    de: () => require('./locales/de.json'),
    it: () => require('./locales/it.json'),
    pt: () => require('./locales/pt.json'),
    nl: () => require('./locales/en.json'),
    sv: () => require('./locales/en.json'),
    da: () => require('./locales/en.json'),
    nb: () => require('./locales/en.json'),
    fi: () => require('./locales/fi.json'),
    pl: () => require('./locales/en.json'),
    cs: () => require('./locales/en.json'),
    ru: () => require('./locales/en.json'),
    uk: () => require('./locales/en.json'),
    tr: () => require('./locales/en.json'),
    ar: () => require('./locales/ar.json'),
    he: () => require('./locales/he.json'),
    hi: () => require('./locales/hi.json'),
    th: () => require('./locales/th.json'),
    vi: () => require('./locales/en.json'),
    id: () => require('./locales/en.json'),
    ja: () => require('./locales/en.json'),
    ko: () => require('./locales/en.json'),
    'zh-Hans': () => require('./locales/en.json'),
    'zh-Hant': () => require('./locales/en.json'),
};

export function loadStrings(language: Language): Strings {
    return STRING_LOADERS[language]();
}
