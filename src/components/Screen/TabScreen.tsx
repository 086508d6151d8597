import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from './style';
import { TabHeader, type TabHeaderProps } from './TabHeader';
import { useHeaderCollapse } from './useHeaderCollapse';

/** A scrolling tab. A tab with a virtualized list uses `TabHeader` and `useHeaderCollapse` itself. */
export function TabScreen({
    children,
    ...headerProps
}: PropsWithChildren<Omit<TabHeaderProps, 'isCollapsed'>>): ReactNode {
    const styles = useStyles();
    const { isCollapsed, scrollProps } = useHeaderCollapse();
    const scrollRef = useRef<ScrollView>(null);
    useScrollToTop(scrollRef);

    return (
        <View style={styles.screen}>
            <TabHeader {...headerProps} isCollapsed={isCollapsed} />
            <ScrollView
                ref={scrollRef}
                {...scrollProps}
                contentContainerStyle={[styles.content, styles.tabContent]}
            >
                {children}
            </ScrollView>
        </View>
    );
}
