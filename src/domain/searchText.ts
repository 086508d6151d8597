// Latin and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel, the Devanagari nukta
// and Thai tone marks. Devanagari and Thai vowel signs are part of the spelling, so they remain.
const OPTIONAL_MARKS =
    /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u093c\u0e47-\u0e4c\u0640]/g;
const PLAIN_ASCII_WORDS = /^[a-z]+( [a-z]+)*$/i;
const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
// Includes the Hawaiian okina and the Hebrew geresh.
const APOSTROPHES = /['`´‘’ʻʼ\u05f3]/g;
// Whitespace and the ASCII, Latin-1, Hebrew, Arabic, general and CJK punctuation.
const SEPARATORS =
    /[\s!-/:-@[-_{-~\u00a1-\u00bf\u05be\u05f4\u060c\u2000-\u206f\u3001-\u303f\u30fb]+/g;

/** Letters that Unicode decomposition does not reduce to the letter that users type for them. */
const BASE_LETTERS: Record<string, string> = {
    ı: 'i',
    ł: 'l',
    đ: 'd',
    ø: 'o',
    æ: 'ae',
    ß: 'ss',
    ى: 'ي',
    ة: 'ه',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

// A Japanese keyboard produces hiragana first, and state names are written in katakana.
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

/** Returns the words of `text` without case, accents or punctuation, separated by one space. */
export function normalizeSearchText(text: string): string {
    // Most catalog names need none of the replacements, which are slow without a JIT compiler.
    if (PLAIN_ASCII_WORDS.test(text)) {
        return text.toLowerCase();
    }
    return text
        .replace(APOSTROPHES, '')
        .replace(NON_ASCII_RUNS, foldCharacters)
        .toLowerCase()
        .replace(SEPARATORS, ' ')
        .trim();
}

function foldCharacters(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(VARIANT_LETTERS, getBaseLetter)
        .replace(HIRAGANA, convertToKatakana);
}

function getBaseLetter(letter: string): string {
    return BASE_LETTERS[letter] ?? letter;
}

function convertToKatakana(hiragana: string): string {
    return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}
