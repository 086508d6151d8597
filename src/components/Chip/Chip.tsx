import type { ReactNode } from 'react';
import { getHitSlop } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { ColorTransition } from './ColorTransition';
import { CHIP_HEIGHT, styles } from './style';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
    label: string;
    isSelected: boolean;
    role?: 'checkbox' | 'radio' | 'button';
    /** For a chip on a card or sheet. */
    isMuted?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
}

export function Chip({
    label,
    isSelected,
    role = 'checkbox',
    isMuted,
    icon,
    trailingIcon,
    style,
    ...props
}: ChipProps): ReactNode {
    const { colors } = useAppTheme();
    const color = isSelected ? 'onAction' : 'textPrimary';
    const unselectedFill = isMuted ? 'surfaceMuted' : 'surface';
    const fill = isSelected ? 'actionFill' : unselectedFill;
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            haptic="selection"
            hitSlop={getHitSlop(CHIP_HEIGHT)}
            {...props}
            style={[styles.chip, { backgroundColor: colors[fill] }, style]}
        >
            <ColorTransition color={fill} />
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text preset="label" color={color} align="center" style={styles.label}>
                {label}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
        </Touchable>
    );
}
