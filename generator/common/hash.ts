import { createHash } from 'node:crypto';

/** Returns the first 8 hexadecimal digits of the SHA-256 hash of `text`. */
export function hashText(text: string): string {
    return createHash('sha256').update(text).digest('hex').slice(0, 8);
}
