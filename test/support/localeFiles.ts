import { readFileSync } from 'node:fs';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

export function readLocaleFile(language: string) {
    return JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
}

/** Returns the strings of `language` by their dotted key. */
export function readFlatStrings(language: string): Record<string, string> {
    return Object.fromEntries(flattenEntries(readLocaleFile(language), ''));
}

export function removePluralSuffix(key: string): string {
    return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function flattenEntries(section: object, prefix: string): [string, string][] {
    return Object.entries(section).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[prefix + name, value]]
            : flattenEntries(value, `${prefix}${name}.`),
    );
}
