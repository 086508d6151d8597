/** The gradient at the top of the badge sheet. `clearSurface` is `surface` without opacity. */
export const BADGE_SHEET_COLORS = {
    light: { earned: '#FBE7D0', unearned: '#E4ECEA', clearSurface: 'rgba(255, 255, 255, 0)' },
    dark: { earned: '#264653', unearned: '#1C2F37', clearSurface: 'rgba(23, 39, 46, 0)' },
};
