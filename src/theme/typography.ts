import { Platform, type TextStyle } from 'react-native';

export const DISPLAY_FONT = 'NationalPark_800ExtraBold';
export const MAX_FONT_SCALE = 2;

interface PresetStyle extends TextStyle {
    fontSize: number;
    lineHeight: number;
    /** The largest font scale that applies. The default is `MAX_FONT_SCALE`. */
    maxScale?: number;
}

export const TEXT_PRESETS = {
    display: { fontSize: 46, lineHeight: 52, fontFamily: DISPLAY_FONT, maxScale: 1.3 },
    displaySmall: { fontSize: 34, lineHeight: 40, fontFamily: DISPLAY_FONT, maxScale: 1.3 },
    wordmark: { fontSize: 24, lineHeight: 30, fontFamily: DISPLAY_FONT, maxScale: 1.3 },
    countdown: { fontSize: 46, lineHeight: 52, fontWeight: '700', maxScale: 1.3 },
    titleLarge: { fontSize: 32, lineHeight: 38, fontWeight: '700', maxScale: 1.3 },
    title: { fontSize: 24, lineHeight: 30, fontWeight: '700', maxScale: 1.6 },
    heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', maxScale: 1.8 },
    headline: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
    input: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
    body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
    label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
    caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    micro: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    overline: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    /** Tab and map labels, which have a fixed space. */
    fixedLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500', maxScale: 1 },
    code: {
        fontSize: 16,
        lineHeight: 20,
        fontWeight: '600',
        fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    },
} satisfies Record<string, PresetStyle>;

export type TextPreset = keyof typeof TEXT_PRESETS;

const TALL_SCRIPT_LANGUAGES = ['ar', 'hi', 'th'];
const CASELESS_LANGUAGES = [...TALL_SCRIPT_LANGUAGES, 'he', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];

/** The style includes `fontScale`, so the text element must disable native font scaling. */
export function createTextStyle(
    preset: TextPreset,
    fontScale: number,
    language: string,
): TextStyle {
    const { maxScale = MAX_FONT_SCALE, ...style }: PresetStyle = TEXT_PRESETS[preset];
    const scale = Math.min(fontScale, maxScale);
    const lineHeightScale = TALL_SCRIPT_LANGUAGES.includes(language) ? 1.15 : 1;
    // The native transform ignores the app's language, so it would drop the dot of a Turkish "i".
    const isUppercase =
        preset === 'overline' && !CASELESS_LANGUAGES.includes(language) && language !== 'tr';
    return {
        ...style,
        fontSize: Math.round(style.fontSize * scale),
        lineHeight: Math.round(style.lineHeight * scale * lineHeightScale),
        // In React Native, `left` is the start edge. iOS mirrors text only when it is set.
        textAlign: 'left',
        ...(isUppercase && { textTransform: 'uppercase', letterSpacing: 0.6 }),
    };
}
