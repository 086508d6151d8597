const SHARED_COLORS = {
    brandSurface: '#264653',
    onBrand: '#FFFFFF',
    onBrandMuted: '#BDD0D4',
    /** Hairlines and empty tracks on `brandSurface`. */
    brandDivider: 'rgba(255, 255, 255, 0.25)',
    /** A panel inside `brandSurface`. */
    brandPanel: '#1C3540',
    brandHighlight: '#78DBC8',
    onHighlight: '#0F2A31',
    attentionFill: '#D1406C',
    destructiveFill: '#B3261E',
    heroScrim: 'rgba(7, 48, 58, 0.86)',
    heroScrimMedium: 'rgba(7, 48, 58, 0.66)',
    heroScrimClear: 'rgba(7, 48, 58, 0)',
    statusBarScrim: 'rgba(7, 48, 58, 0.45)',
    toastSurface: '#12242B',
    toastError: '#FFA69E',
    transparent: 'transparent',
};

export const LIGHT_COLORS = {
    ...SHARED_COLORS,
    canvas: '#E4ECEA',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F5F4',
    textPrimary: '#12242B',
    textSecondary: '#4E636A',
    actionFill: '#264653',
    onAction: '#FFFFFF',
    positiveText: '#146B5B',
    positiveSurface: '#DFF3EE',
    attentionText: '#AD2853',
    attentionSurface: '#FCE8EE',
    warningText: '#8F5300',
    warningSurface: '#FDF0D4',
    errorText: '#B3261E',
    progressFill: '#2A9D87',
    outline: '#71878C',
    chartMuted: '#82979B',
    divider: '#DCE5E3',
    /** A hairline on `canvas`. */
    canvasDivider: '#C5D2D0',
    mapLand: '#D3E3DF',
    modalScrim: 'rgba(11, 47, 59, 0.58)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    ...SHARED_COLORS,
    canvas: '#0C171C',
    surface: '#17272E',
    surfaceMuted: '#21353D',
    textPrimary: '#EEF5F3',
    textSecondary: '#A3B7BB',
    actionFill: '#78DBC8',
    onAction: '#0F2A31',
    positiveText: '#78DBC8',
    positiveSurface: '#173E3C',
    attentionText: '#FF9DB9',
    attentionSurface: '#45222F',
    warningText: '#F5CB7A',
    warningSurface: '#3B3019',
    errorText: '#FFA69E',
    progressFill: '#3DB9A1',
    outline: '#6F878E',
    chartMuted: '#68818A',
    divider: '#2C424B',
    canvasDivider: '#2C424B',
    mapLand: '#2F4A54',
    modalScrim: 'rgba(2, 8, 11, 0.66)',
};

/** The foreground and background pairs of pills, icon tiles and banners. */
export const TONES = {
    neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
    positive: { foreground: 'positiveText', background: 'positiveSurface' },
    attention: { foreground: 'attentionText', background: 'attentionSurface' },
    warning: { foreground: 'warningText', background: 'warningSurface' },
    brand: { foreground: 'onBrand', background: 'brandSurface' },
    brandAccent: { foreground: 'brandHighlight', background: 'brandSurface' },
    highlight: { foreground: 'onHighlight', background: 'brandHighlight' },
    surface: { foreground: 'textPrimary', background: 'surface' },
    muted: { foreground: 'textPrimary', background: 'surfaceMuted' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
