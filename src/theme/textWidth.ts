/** CJK punctuation, kana, ideographs, Hangul syllables and full-width forms. */
const FULL_WIDTH_PATTERN = /[\u3000-\u9FFF\uAC00-\uD7A3\uFF01-\uFF60]/;
const NARROW_PATTERN = /[\s.:’-]/;

/** Estimates the width in dp of a short, mostly numeric `text`, without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
    const widthEm = [...text].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
    return Math.round(widthEm * fontSize);
}

function getCharacterWidthEm(character: string): number {
    if (FULL_WIDTH_PATTERN.test(character)) {
        return 1;
    }
    return NARROW_PATTERN.test(character) ? 0.4 : 0.6;
}
