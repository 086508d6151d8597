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
    nl: () => require('./locales/nl.json'),
    sv: () => require('./locales/sv.json'),
    da: () => require('./locales/da.json'),
    nb: () => require('./locales/nb.json'),
    fi: () => require('./locales/fi.json'),
    pl: () => require('./locales/pl.json'),
    cs: () => require('./locales/cs.json'),
    ru: () => require('./locales/ru.json'),
    uk: () => require('./locales/uk.json'),
    tr: () => require('./locales/tr.json'),
    ar: () => require('./locales/ar.json'),
    he: () => require('./locales/he.json'),
    hi: () => require('./locales/hi.json'),
    th: () => require('./locales/th.json'),
    vi: () => require('./locales/vi.json'),
    id: () => require('./locales/id.json'),
    ja: () => require('./locales/ja.json'),
    ko: () => require('./locales/ko.json'),
    'zh-Hans': () => require('./locales/zh-Hans.json'),
    'zh-Hant': () => require('./locales/zh-Hant.json'),
};

export function loadStrings(language: Language): Strings {
    return STRING_LOADERS[language]();
}
