import { createStyleHook } from '../../theme/createStyleHook';
import { RADII, SCREEN_MARGIN } from '../../theme/layout';

/** 9:16, which is 1080 × 1920 pixels at a pixel ratio of 3. */
export const PICTURE_SIZE = { width: 360, height: 640 };
export const PICTURE_PADDING = 20;

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = createStyleHook(({ colors, shadows }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    previewArea: { flex: 1, marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 16 },
    previewFrame: { overflow: 'hidden', borderRadius: RADII.tabBar, boxShadow: shadows.overImage },
    fitArea: { ...CENTERED, flex: 1 },
    fitContent: { position: 'absolute' },
    unmeasured: { opacity: 0 },
    picture: { ...PICTURE_SIZE, backgroundColor: colors.surface },
    pictureHeader: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        overflow: 'hidden',
        paddingHorizontal: PICTURE_PADDING,
        paddingVertical: 18,
        backgroundColor: colors.brandSurface,
    },
    pictureTitle: { flex: 1 },
    mapArea: { flex: 1, marginTop: 10, marginHorizontal: PICTURE_PADDING },
    badges: { paddingTop: 10 },
    wordmark: { paddingTop: 8, paddingBottom: 12 },
}));
