import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card/Card';
import { ContourLines } from '../ContourLines/ContourLines';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { styles } from './style';

interface EmptySectionProps {
    icon: IconName;
    title: string;
    explanation: string;
}

/** Tells what visitors do in a park that has no trails, roads or campgrounds. */
export function EmptySection({ icon, title, explanation }: EmptySectionProps): ReactNode {
    return (
        <Card style={styles.card}>
            <ContourLines color="progressFill" />
            <View style={styles.header}>
                <IconTile icon={icon} />
                <Text preset="headline" style={styles.title}>
                    {title}
                </Text>
            </View>
            <Prose color="textSecondary">{explanation}</Prose>
        </Card>
    );
}
