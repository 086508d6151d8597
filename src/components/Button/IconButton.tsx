import type { ReactNode } from 'react';
import { TONES, type Tone } from '../../theme/colors';
import { getHitSlop } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { ICON_BUTTON_SIZE, useStyles } from './style';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    /** The accessibility label. */
    label: string;
    tone?: Tone;
}

export function IconButton({
    icon,
    label,
    tone = 'surface',
    style,
    ...props
}: IconButtonProps): ReactNode {
    const { colors } = useAppTheme();
    const styles = useStyles();
    const { foreground, background } = TONES[tone];
    return (
        <Touchable
            aria-label={label}
            hitSlop={getHitSlop(ICON_BUTTON_SIZE, ICON_BUTTON_SIZE)}
            {...props}
            style={[styles.iconButton, { backgroundColor: colors[background] }, style]}
        >
            <Icon name={icon} size={22} color={foreground} />
        </Touchable>
    );
}
