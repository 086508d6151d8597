import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import type { TextPreset } from '../../theme/typography';
import { styles } from './style';
import { useTextStyle } from './useTextStyle';

export interface TextProps extends NativeTextProps {
    preset?: TextPreset;
    color?: ColorName;
    align?: 'center' | 'end';
    isBold?: boolean;
}

export function Text({
    preset = 'body',
    color = 'textPrimary',
    align,
    isBold,
    style,
    ...props
}: TextProps): ReactNode {
    const { colors } = useAppTheme();
    const presetStyle = useTextStyle(preset);
    return (
        <NativeText
            {...props}
            allowFontScaling={false}
            style={[
                presetStyle,
                { color: colors[color] },
                align && styles[align],
                isBold && styles.bold,
                style,
            ]}
        />
    );
}
