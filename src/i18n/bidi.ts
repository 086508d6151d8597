/** Keeps a link or a phone number in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
    return `\u2066${text}\u2069`;
}
