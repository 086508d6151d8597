import { createInstance } from 'i18next';
import { readLocaleFile } from '../support/localeFiles';

/** Returns `t` for `language`, so that a browser test finds controls in any language. */
export function createTranslator(language: string) {
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        initAsync: false,
        resources: { [language]: { translation: readLocaleFile(language) } },
        interpolation: { escapeValue: false },
    });
    return i18n.t;
}
