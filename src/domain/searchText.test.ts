import { normalizeSearchText } from './searchText';

test.each([
    ['case', 'YOSEMITE', 'yosemite'],
    ['a macron', 'Haleakalā', 'haleakala'],
    ['a separately encoded accent', 'Haleakala\u0304', 'haleakala'],
    ['an okina', 'Hawaiʻi', 'hawaii'],
    ['a typographic apostrophe', 'Queen’s Garden', 'queens garden'],
    ['punctuation', 'Wrangell–St. Elias', 'wrangell st elias'],
    ['extra whitespace', '  Big \t Bend ', 'big bend'],
    ['full-width letters', 'Ｚｉｏｎ', 'zion'],
    ['the Turkish dotted capital I', 'İNDİANA', 'indiana'],
    ['the Turkish dotless i', 'Batı', 'bati'],
    ['Vietnamese diacritics', 'Quần Đảo', 'quan dao'],
    ['the Polish stroke', 'Południowa', 'poludniowa'],
    ['Cyrillic case', 'ЮТА', 'юта'],
    ['the Arabic hamza and vowel marks', 'أَلاسكا', 'الاسكا'],
    ['the Hebrew geresh', 'וירג׳יניה', 'וירגיניה'],
    ['the Devanagari nukta', 'एरिज़ोना', 'एरिजोना'],
    ['the difference between hiragana and katakana', 'ゆた', 'ユタ'],
])('ignores %s', (_description, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
    ['Devanagari', 'यूटा'],
    ['Thai', 'ยูทา'],
])('keeps %s vowel signs', (_script, text) => {
    expect(normalizeSearchText(text)).toBe(text);
});
