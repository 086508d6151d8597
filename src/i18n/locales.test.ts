import { readdirSync, readFileSync } from 'node:fs';
import { readFlatStrings, removePluralSuffix } from '../../test/support/localeFiles';
import { LANGUAGES } from '../domain/language';
import { loadPluralRules } from './pluralRules';

const english = readFlatStrings('en');
const baseKeys = [...new Set(Object.keys(english).map(removePluralSuffix))];

function listPlaceholders(text: string) {
    // A language shows large numbers in either unit.
    const placeholders = text.replace('tenThousands', 'millions').match(/\{\{.*?\}\}/g) ?? [];
    return [...new Set(placeholders)].sort();
}

describe.each(LANGUAGES)('locale %s', (language) => {
    // The app's CLDR data can be newer than Node's.
    loadPluralRules(language);
    const pluralRules = new Intl.PluralRules(language.slice(0, 2));
    const { pluralCategories } = pluralRules.resolvedOptions();

    /** A form that applies to a single count can state that count in words. */
    function canOmitCount(key: string) {
        const counts = Array.from({ length: 200 }, (_, count) => count);
        return counts.filter((count) => key.endsWith(`_${pluralRules.select(count)}`)).length === 1;
    }

    test('has every key and CLDR plural form, and no other', () => {
        const expectedKeys = baseKeys.flatMap((key) =>
            key in english ? [key] : pluralCategories.map((category) => `${key}_${category}`),
        );
        expect(Object.keys(readFlatStrings(language)).sort()).toEqual(expectedKeys.sort());
    });

    test('has the placeholders of the English strings', () => {
        const mismatches = Object.entries(readFlatStrings(language)).filter(([key, text]) => {
            const expected = listPlaceholders(
                english[`${removePluralSuffix(key)}_other`] ?? english[key] ?? '',
            ).join();
            const hasAllPlaceholders = listPlaceholders(text).join() === expected;
            const lacksOnlyCount = listPlaceholders(`${text}{{count, number}}`).join() === expected;
            return !hasAllPlaceholders && !(lacksOnlyCount && canOmitCount(key));
        });
        expect(mismatches).toEqual([]);
    });

    test('has no empty string', () => {
        expect(Object.values(readFlatStrings(language))).not.toContain('');
    });
});

test('every key is used in the source', () => {
    const source = readdirSync('src', { recursive: true })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => `src/${name}`)
        .concat('app.config.ts')
        .map((filePath) => readFileSync(filePath, 'utf8'))
        .join('\n');
    const dottedNames = new Set(source.match(/\w+(\.\w+)+/g));
    const templatePatterns = [...source.matchAll(/`(\w+\.[^`\s]*?\$\{[^`]*)`/g)].map(
        ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/gs, '\\w+')}$`),
    );

    const unusedKeys = baseKeys.filter(
        (key) => !dottedNames.has(key) && !templatePatterns.some((pattern) => pattern.test(key)),
    );

    expect(unusedKeys).toEqual([]);
});
