import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { styles } from './style';

interface RadioRowProps extends Pick<TouchableProps, 'onPress' | 'accessibilityLanguage'> {
    title: string;
    subtitle?: string;
    isSelected: boolean;
}

/** One option of a single-choice `ListCard`. */
export function RadioRow({ title, subtitle, isSelected, ...props }: RadioRowProps): ReactNode {
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            {...props}
            style={styles.row}
        >
            <View style={styles.text}>
                <Text preset="headline" color={isSelected ? 'positiveText' : 'textPrimary'}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text preset="caption" color="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isSelected ? 'positiveText' : 'outline'}
            />
        </Touchable>
    );
}
