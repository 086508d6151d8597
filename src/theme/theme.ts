import {
    DarkTheme,
    DefaultTheme,
    useTheme,
    type Theme as NavigationTheme,
} from '@react-navigation/native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface AppTheme extends NavigationTheme {
    colors: NavigationTheme['colors'] & Colors;
    /** Values for the `boxShadow` style. */
    shadows: { card: string; overImage: string; toast: string };
}

export const LIGHT_THEME = extendTheme(DefaultTheme, LIGHT_COLORS);
export const DARK_THEME = extendTheme(DarkTheme, DARK_COLORS);

export function useAppTheme(): AppTheme {
    return useTheme() as AppTheme;
}

function extendTheme(baseTheme: NavigationTheme, colors: Colors): AppTheme {
    return {
        ...baseTheme,
        colors: {
            ...colors,
            primary: colors.actionFill,
            background: colors.canvas,
            card: colors.surface,
            text: colors.textPrimary,
            border: colors.divider,
            notification: colors.attentionFill,
        },
        shadows: {
            card: baseTheme.dark
                ? '0px 0px 0px 1px rgba(255, 255, 255, 0.04)'
                : '0px 4px 14px rgba(38, 70, 83, 0.06)',
            overImage: '0px 4px 12px rgba(12, 23, 28, 0.2)',
            toast: '0px 8px 24px rgba(12, 23, 28, 0.25)',
        },
    };
}
