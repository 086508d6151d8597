import { getDirection, type Language } from '../domain/language';

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Keeps a link, a phone number or a symbol in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
    return `\u2066${text}\u2069`;
}

export function getDirectionMark(language: Language): string {
    return getDirection(language) === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
}
