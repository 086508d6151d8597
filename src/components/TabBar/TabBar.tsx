import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TAB_LIST_ROLE } from '../SegmentTabs/tabListRole';
import { useStyles } from './style';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
                {state.routes.map((route, index) => (
                    <TabButton
                        key={route.key}
                        route={route}
                        isSelected={index === state.index}
                        navigation={navigation}
                    />
                ))}
            </View>
        </View>
    );
}
