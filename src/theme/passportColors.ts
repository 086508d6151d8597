import { DARK_THEME, type AppTheme } from './theme';

/** Has a brighter map, which stays legible when the shared picture is shown as a thumbnail. */
export const SHARED_PICTURE_THEME: AppTheme = {
    ...DARK_THEME,
    colors: {
        ...DARK_THEME.colors,
        surface: '#162E38',
        mapLand: '#3A6372',
        divider: '#34535F',
        progressFill: DARK_THEME.colors.brandHighlight,
    },
};

/** The gradient at the top of the badge sheet. `clearSurface` is `surface` without opacity. */
export const BADGE_SHEET_COLORS = {
    light: { earned: '#FBE7D0', unearned: '#F5F9F8', clearSurface: 'rgba(255, 255, 255, 0)' },
    dark: { earned: '#264653', unearned: '#1C2F37', clearSurface: 'rgba(23, 39, 46, 0)' },
};
