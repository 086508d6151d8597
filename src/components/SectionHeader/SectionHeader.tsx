import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { styles } from './style';

interface SectionHeaderProps {
    title: string;
    caption?: string;
    action?: ReactNode;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactNode {
    return (
        <View style={styles.header}>
            <Text role="heading" preset="heading" style={styles.title}>
                {title}
            </Text>
            {caption ? (
                <Text preset="caption" color="textSecondary" style={styles.caption}>
                    {caption}
                </Text>
            ) : null}
            {action}
        </View>
    );
}
