import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './style';

interface TripActionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
    icon: IconName;
    label: string;
}

/** A half-width text button. Unlike in `Button`, a label that wraps stays beside its icon. */
export function TripActionButton({ icon, label, ...props }: TripActionButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable aria-label={label} {...props} style={styles.actionButton}>
            <Icon name={icon} color="positiveText" />
            <Text preset="label" color="positiveText" style={styles.shrink}>
                {label}
            </Text>
        </Touchable>
    );
}
