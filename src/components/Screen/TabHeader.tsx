import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export interface TabHeaderProps {
    title: string;
    action?: ReactNode;
    /** From `useHeaderCollapse`. The height is constant, so collapsing never moves the content. */
    isCollapsed: boolean;
}

export function TabHeader({ title, action, isCollapsed }: TabHeaderProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.header,
                isCollapsed && styles.collapsedHeader,
                { paddingTop: insets.top },
            ]}
        >
            <View style={styles.headerRow}>
                <Text
                    role="heading"
                    preset={isCollapsed ? 'heading' : 'titleLarge'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.headerText}
                >
                    {title}
                </Text>
                {action}
            </View>
        </View>
    );
}
