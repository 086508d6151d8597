import type { ReactNode } from 'react';
import { FeatureCard } from '../Card/FeatureCard';
import { Text } from '../Text/Text';
import { styles } from './style';

interface ArticleSummaryProps {
    overline: string;
    title: string;
    text: string;
}

/** The opening card of a screen of explanatory text. */
export function ArticleSummary({ overline, title, text }: ArticleSummaryProps): ReactNode {
    return (
        <FeatureCard style={styles.summary}>
            <Text preset="overline" color="brandHighlight">
                {overline}
            </Text>
            <Text role="heading" preset="title" color="onBrand">
                {title}
            </Text>
            <Text color="onBrandMuted">{text}</Text>
        </FeatureCard>
    );
}
