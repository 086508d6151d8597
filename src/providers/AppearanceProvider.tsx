import { ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectDirection, selectI18n } from '../store/locale.selectors';
import { DARK_THEME, LIGHT_THEME } from '../theme/theme';
import { useServices } from './ServicesProvider';
import { TextEnvironmentProvider } from './TextEnvironmentProvider';

/** Supplies the theme, language and layout direction that the settings select. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
    const { DirectionView, system } = useServices();
    const i18n = useAppSelector(selectI18n);
    const direction = useAppSelector(selectDirection);
    const themeSetting = useAppSelector((state) => state.settings.theme);
    const systemScheme = useColorScheme();
    const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
    const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

    useEffect(() => system.setColorScheme(themeSetting), [system, themeSetting]);

    return (
        <I18nextProvider i18n={i18n}>
            <ThemeProvider value={theme}>
                <StatusBar style={theme.dark ? 'light' : 'dark'} />
                <DirectionView
                    direction={direction}
                    style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.canvas }]}
                >
                    <TextEnvironmentProvider>{children}</TextEnvironmentProvider>
                </DirectionView>
            </ThemeProvider>
        </I18nextProvider>
    );
}
