import type { ReactNode } from 'react';
import { Text, type TextProps } from '../Text/Text';

/** The wordmark is a logo, so it is not translated. */
const WORDMARK = 'Parkward';

export function Wordmark({ style }: Pick<TextProps, 'style'>): ReactNode {
    return (
        <Text preset="wordmark" color="actionFill" align="center" style={style}>
            {WORDMARK}
        </Text>
    );
}
