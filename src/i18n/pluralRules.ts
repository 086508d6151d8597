// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import type { Language } from '../domain/language';

const RULE_LOADERS: Record<Language, () => void> = {
    en: () => require('@formatjs/intl-pluralrules/locale-data/en.js'),
    es: () => require('@formatjs/intl-pluralrules/locale-data/es.js'),
    fr: () => require('@formatjs/intl-pluralrules/locale-data/fr.js'),
    de: () => require('@formatjs/intl-pluralrules/locale-data/de.js'),
    it: () => require('@formatjs/intl-pluralrules/locale-data/it.js'),
    pt: () => require('@formatjs/intl-pluralrules/locale-data/pt.js'),
    nl: () => require('@formatjs/intl-pluralrules/locale-data/nl.js'),
    sv: () => require('@formatjs/intl-pluralrules/locale-data/sv.js'),
    da: () => require('@formatjs/intl-pluralrules/locale-data/da.js'),
    nb: () => require('@formatjs/intl-pluralrules/locale-data/nb.js'),
    fi: () => require('@formatjs/intl-pluralrules/locale-data/fi.js'),
    pl: () => require('@formatjs/intl-pluralrules/locale-data/pl.js'),
    cs: () => require('@formatjs/intl-pluralrules/locale-data/cs.js'),
    ru: () => require('@formatjs/intl-pluralrules/locale-data/ru.js'),
    uk: () => require('@formatjs/intl-pluralrules/locale-data/uk.js'),
    tr: () => require('@formatjs/intl-pluralrules/locale-data/tr.js'),
    ar: () => require('@formatjs/intl-pluralrules/locale-data/ar.js'),
    he: () => require('@formatjs/intl-pluralrules/locale-data/he.js'),
    hi: () => require('@formatjs/intl-pluralrules/locale-data/hi.js'),
    th: () => require('@formatjs/intl-pluralrules/locale-data/th.js'),
    vi: () => require('@formatjs/intl-pluralrules/locale-data/vi.js'),
    id: () => require('@formatjs/intl-pluralrules/locale-data/id.js'),
    ja: () => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
    ko: () => require('@formatjs/intl-pluralrules/locale-data/ko.js'),
    'zh-Hans': () => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
    'zh-Hant': () => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
};

export function loadPluralRules(language: Language): void {
    RULE_LOADERS[language]();
}
