import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { loadPluralRules } from './pluralRules';
import { loadStrings, type Strings } from './resources';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: Strings };
    }
}

/** Returns an initialized instance. `locale` is the regional variant that formats numbers. */
export function createI18n(language: Language, locale: string): I18n {
    loadPluralRules('en');
    loadPluralRules(language);
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        fallbackLng: 'en',
        initAsync: false,
        resources: {
            en: { translation: loadStrings('en') },
            [language]: { translation: loadStrings(language) },
        },
        // React Native renders no markup, so values need no escaping.
        interpolation: { escapeValue: false },
    });
    // The first use of Intl is slow, and the first frame formats no number.
    const getNumberFormat = weakMapMemoize(() => new Intl.NumberFormat(locale));
    i18n.services.formatter?.add('number', (value: number) => getNumberFormat().format(value));
    return i18n;
}
