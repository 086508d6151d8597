import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { getHitSlop } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { SMALL_BUTTON_HEIGHT, useStyles } from './style';

const VARIANTS = {
    primary: { foreground: 'onAction', background: 'actionFill' },
    /** The second action on the canvas. */
    secondary: { foreground: 'textPrimary', background: 'surface' },
    /** The second action on a card or sheet. */
    muted: { foreground: 'textPrimary', background: 'surfaceMuted' },
    tonal: { foreground: 'positiveText', background: 'positiveSurface' },
    highlight: { foreground: 'onHighlight', background: 'brandHighlight' },
    destructive: { foreground: 'onBrand', background: 'destructiveFill' },
    text: { foreground: 'positiveText', background: 'transparent' },
    textOnBrand: { foreground: 'onBrand', background: 'transparent' },
    destructiveText: { foreground: 'errorText', background: 'transparent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    variant?: keyof typeof VARIANTS;
    isSmall?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
}

export function Button({
    label,
    variant = 'primary',
    isSmall,
    icon,
    trailingIcon,
    style,
    ...props
}: ButtonProps): ReactNode {
    const { colors } = useAppTheme();
    const styles = useStyles();
    const { foreground, background } = VARIANTS[variant];
    const iconSize = isSmall ? 18 : 20;
    return (
        <Touchable
            aria-label={label}
            hitSlop={isSmall ? getHitSlop(SMALL_BUTTON_HEIGHT) : undefined}
            {...props}
            style={[
                styles.button,
                isSmall && styles.smallButton,
                { backgroundColor: colors[background] },
                style,
            ]}
        >
            {icon && <Icon name={icon} size={iconSize} color={foreground} />}
            <Text
                preset={isSmall ? 'label' : 'headline'}
                color={foreground}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
        </Touchable>
    );
}
