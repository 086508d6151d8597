import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { useAppTheme, type AppTheme } from './theme';

/** Returns a hook that creates the stylesheet once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
    const getStyles = weakMapMemoize((theme: AppTheme) => StyleSheet.create(buildStyles(theme)));
    return function useStyles() {
        return getStyles(useAppTheme());
    };
}
