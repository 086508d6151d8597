import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface FeeRowProps {
    icon: IconName;
    title: string;
    detail?: string;
    price?: string;
    /** For a row on `warningSurface`. */
    isWarning?: boolean;
}

export function FeeRow({ icon, title, detail, price, isWarning }: FeeRowProps): ReactNode {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const warningColor = isWarning ? 'warningText' : undefined;
    return (
        <View accessible style={isLargeText ? styles.stackedRow : styles.row}>
            {!isLargeText && <Icon name={icon} size={22} color={warningColor ?? 'positiveText'} />}
            <View style={!isLargeText && styles.fill}>
                <Text preset="label" color={warningColor}>
                    {title}
                </Text>
                {detail && (
                    <Text preset="caption" color={warningColor ?? 'textSecondary'}>
                        {detail}
                    </Text>
                )}
            </View>
            {price && (
                <Text preset="headline" color={warningColor} isBold>
                    {price}
                </Text>
            )}
        </View>
    );
}
