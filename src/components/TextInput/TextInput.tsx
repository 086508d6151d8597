import type { ReactNode, Ref } from 'react';
import {
    TextInput as NativeTextInput,
    type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getDirection } from '../../domain/language';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useAppTheme } from '../../theme/theme';
import { useTextStyle } from '../Text/useTextStyle';
import { useStyles } from './style';

export interface TextInputProps extends NativeTextInputProps {
    preset?: 'input' | 'code';
    ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame or label. */
export function TextInput({ preset = 'input', style, ...props }: TextInputProps): ReactNode {
    const { colors, dark } = useAppTheme();
    const { language } = useTextEnvironment();
    const styles = useStyles();
    // A line height shifts the text of a single-line input on iOS, so it is left out.
    const { fontSize, fontWeight, fontFamily } = useTextStyle(preset);
    return (
        <NativeTextInput
            allowFontScaling={false}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.progressFill}
            keyboardAppearance={dark ? 'dark' : 'light'}
            {...props}
            style={[
                styles.input,
                { fontSize, fontWeight, fontFamily },
                getDirection(language) === 'rtl' && styles.rightToLeft,
                style,
            ]}
        />
    );
}
