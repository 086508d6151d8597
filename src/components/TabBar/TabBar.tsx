import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabRoutes } from '../../navigation/routes';
import { Icon } from '../Icon/Icon';
import { TAB_LIST_ROLE } from '../SegmentTabs/tabListRole';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

const TABS = {
    Parks: { labelKey: 'tabs.parks', icon: 'pine-tree-variant' },
    Trips: { labelKey: 'tabs.trips', icon: 'bag-personal' },
    Passport: { labelKey: 'tabs.passport', icon: 'check-decagram' },
    Settings: { labelKey: 'tabs.settings', icon: 'cog' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();

    function selectTab(route: { key: string; name: string }): void {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
                {state.routes.map((route, index) => {
                    const { labelKey, icon } = TABS[route.name as keyof TabRoutes];
                    const isSelected = index === state.index;
                    const color = isSelected ? 'brandHighlight' : 'onBrandMuted';
                    return (
                        <Touchable
                            key={route.key}
                            role="tab"
                            aria-selected={isSelected}
                            aria-label={t(labelKey)}
                            onPress={() => selectTab(route)}
                            style={styles.tab}
                        >
                            <Icon
                                name={isSelected ? icon : `${icon}-outline`}
                                size={26}
                                color={color}
                            />
                            <Text
                                preset="fixedLabel"
                                color={color}
                                isBold={isSelected}
                                numberOfLines={1}
                            >
                                {t(labelKey)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
