import { resolveLanguage, resolveLocale } from './language';

test.each([
    [['de-AT'], 'de'],
    [['el-GR', 'fr-FR'], 'fr'],
    [['el-GR'], 'en'],
    [['iw-IL'], 'he'],
    [['in-ID'], 'id'],
    [['no-NO'], 'nb'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
])('the device languages %j resolve to %s', (languageTags, expected) => {
    expect(resolveLanguage(languageTags)).toBe(expected);
});

test('the locale takes the region of the same language', () => {
    expect(resolveLocale('en', ['en-GB'])).toBe('en-GB');
});

test('the locale ignores the region of another language', () => {
    expect(resolveLocale('de', ['en-US'])).toBe('de');
});
