import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';

/** Returns `t` for `language`, so that a browser test finds controls in any language. */
export function createTranslator(language: string) {
    const translation = Object.assign(
        {},
        ...readdirSync('src/i18n/parts').map((name) =>
            JSON.parse(readFileSync(`src/i18n/parts/${name}`, 'utf8')),
        ),
    );
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        initAsync: false,
        resources: { [language]: { translation } },
        interpolation: { escapeValue: false },
    });
    return i18n.t;
}
