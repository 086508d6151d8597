/** Each supported language and its endonym. */
export const LANGUAGE_NAMES = {
    en: 'English',
    es: 'Español',
    fr: 'Français',
    de: 'Deutsch',
    it: 'Italiano',
    pt: 'Português',
    nl: 'Nederlands',
    sv: 'Svenska',
    da: 'Dansk',
    nb: 'Norsk bokmål',
    fi: 'Suomi',
    pl: 'Polski',
    cs: 'Čeština',
    ru: 'Русский',
    uk: 'Українська',
    tr: 'Türkçe',
    ar: 'العربية',
    he: 'עברית',
    hi: 'हिन्दी',
    th: 'ไทย',
    vi: 'Tiếng Việt',
    id: 'Bahasa Indonesia',
    ja: '日本語',
    ko: '한국어',
    'zh-Hans': '简体中文',
    'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type Direction = 'ltr' | 'rtl';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

// Android can report these obsolete ISO 639 codes.
const LANGUAGE_ALIASES: Record<string, Language> = { iw: 'he', in: 'id', no: 'nb' };
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

/** Returns the first supported language of the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
    return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns `language` with the region of the first matching tag, such as `en-GB`. */
export function resolveLocale(language: Language, languageTags: string[]): string {
    const matchingTag = languageTags.find((tag) => matchLanguage(tag) === language);
    const region = matchingTag && getRegion(matchingTag);
    return region ? `${language}-${region}` : language;
}

export function getDirection(language: Language): Direction {
    return language === 'ar' || language === 'he' ? 'rtl' : 'ltr';
}

function matchLanguage(languageTag: string): Language | undefined {
    const [code = '', script] = languageTag.split('-');
    if (code !== 'zh') {
        return LANGUAGE_ALIASES[code] ?? LANGUAGES.find((language) => language === code);
    }
    if (script === 'Hans' || script === 'Hant') {
        return `zh-${script}`;
    }
    const isTraditional = TRADITIONAL_CHINESE_REGIONS.includes(getRegion(languageTag) ?? '');
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

function getRegion(languageTag: string): string | undefined {
    return languageTag.split('-').find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
}
