import type { ReactNode } from 'react';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { Text } from '../Text/Text';

interface FactsCaptionProps {
    facts: (string | false | null | undefined)[];
}

/** Joins the `facts` that are present. With large text, each fact starts a new line. */
export function FactsCaption({ facts }: FactsCaptionProps): ReactNode {
    const { joinFacts } = useFormatter();
    const isLargeText = useIsLargeText();
    const lines = isLargeText ? facts : [joinFacts(...facts)];
    return lines.filter(Boolean).map((line, index) => (
        <Text key={index} preset="caption" color="textSecondary">
            {line}
        </Text>
    ));
}
