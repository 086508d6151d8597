import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './style';

interface AddButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    /** For a header that has no room for the label, as with large text. */
    isLabelHidden?: boolean;
}

export function AddButton({ label, isLabelHidden, style, ...props }: AddButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable aria-label={label} {...props} style={[styles.addButton, style]}>
            <View style={styles.addCircle}>
                <Icon name="plus" color="onAction" />
            </View>
            {!isLabelHidden && (
                <Text preset="headline" color="actionFill" style={styles.label}>
                    {label}
                </Text>
            )}
        </Touchable>
    );
}
