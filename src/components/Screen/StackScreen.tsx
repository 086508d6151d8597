import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../theme/layout';
import { CompactHeader, type CompactHeaderProps } from './CompactHeader';
import { useStyles } from './style';
import { useHeaderCollapse } from './useHeaderCollapse';

/** A pushed screen whose content scrolls below a `CompactHeader`. */
export function StackScreen({
    children,
    ...headerProps
}: PropsWithChildren<CompactHeaderProps>): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { isCollapsed, scrollProps } = useHeaderCollapse();
    return (
        <View style={styles.screen}>
            <View style={[styles.header, isCollapsed && styles.collapsedHeader]}>
                <CompactHeader {...headerProps} />
            </View>
            <ScrollView
                {...scrollProps}
                contentContainerStyle={[
                    styles.content,
                    { paddingBottom: insets.bottom + SCREEN_MARGIN },
                ]}
            >
                {children}
            </ScrollView>
        </View>
    );
}
