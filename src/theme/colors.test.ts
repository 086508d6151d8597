import { getContrastRatio } from '../../test/support/contrast';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const SURFACES = ['canvas', 'surface', 'surfaceMuted'];
const TEXT_COLORS = [
    'textPrimary',
    'textSecondary',
    'actionFill',
    'positiveText',
    'attentionText',
    'warningText',
    'errorText',
];

const TEXT_PAIRS = [
    ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((background) => [foreground, background])),
    ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
    ['textPrimary', 'positiveSurface'],
    ['textSecondary', 'positiveSurface'],
    ['onAction', 'actionFill'],
    ['onBrandMuted', 'brandSurface'],
    ['onBrandMuted', 'brandPanel'],
    ['brandHighlight', 'brandSurface'],
    ['onBrand', 'attentionFill'],
    ['onBrand', 'destructiveFill'],
    ['onBrandMuted', 'toastSurface'],
    ['brandHighlight', 'toastSurface'],
];

const GRAPHIC_PAIRS = [
    ['progressFill', 'surface'],
    ['attentionFill', 'surface'],
    ['outline', 'surface'],
    ['chartMuted', 'surface'],
    ['toastError', 'toastSurface'],
];

describe.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
    test.each(TEXT_PAIRS)('text in %s on %s has a contrast of 4.5', (foreground, background) => {
        expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
            4.5,
        );
    });

    test.each(GRAPHIC_PAIRS)(
        'a graphic in %s on %s has a contrast of 3',
        (foreground, background) => {
            expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
                3,
            );
        },
    );
});
