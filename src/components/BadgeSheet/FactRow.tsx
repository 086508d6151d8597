import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface FactRowProps {
    icon: IconName;
    label: string;
    value: string;
}

/** `children` are at the end of the row, or below `value` when they do not fit. */
export function FactRow({
    icon,
    label,
    value,
    children,
}: PropsWithChildren<FactRowProps>): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.row}>
            <Icon name={icon} size={22} color="positiveText" />
            <View style={styles.rowBody}>
                <View accessible style={styles.rowText}>
                    <Text preset="caption" color="textSecondary">
                        {label}
                    </Text>
                    <Text preset="headline">{value}</Text>
                </View>
                {children}
            </View>
        </View>
    );
}
