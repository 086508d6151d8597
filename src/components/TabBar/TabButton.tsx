import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import type { TabRoutes } from '../../navigation/routes';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

const TABS = {
    Parks: { labelKey: 'tabs.parks', icon: 'pine-tree-variant' },
    Trips: { labelKey: 'tabs.trips', icon: 'bag-personal' },
    Passport: { labelKey: 'tabs.passport', icon: 'check-decagram' },
    Settings: { labelKey: 'tabs.settings', icon: 'cog' },
} as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
    route: { key: string; name: string };
    isSelected: boolean;
}

export const TabButton = memo(function TabButton({
    route,
    isSelected,
    navigation,
}: TabButtonProps): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const { labelKey, icon } = TABS[route.name as keyof TabRoutes];
    const label = t(labelKey);
    const color = isSelected ? 'brandHighlight' : 'onBrandMuted';

    function selectTab(): void {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={selectTab}
            style={styles.tab}
        >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
            <Text preset="fixedLabel" color={color} isBold={isSelected} numberOfLines={1}>
                {label}
            </Text>
        </Touchable>
    );
});
