import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon/Icon';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface FactTileProps {
    icon: IconName;
    label: string;
    /** Takes a whole row of the grid instead of half. */
    isWide?: boolean;
}

/** One fact in the grid of an `OutingSheet`. `children` are its value. */
export function FactTile({
    icon,
    label,
    isWide,
    children,
}: PropsWithChildren<FactTileProps>): ReactNode {
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    return (
        <View accessible style={[styles.factTile, (isWide || isStacked) && styles.wideFactTile]}>
            <View style={styles.iconRow}>
                <Icon name={icon} size={16} color="positiveText" />
                <Text preset="caption" color="textSecondary" style={styles.shrink}>
                    {label}
                </Text>
            </View>
            {children}
        </View>
    );
}
