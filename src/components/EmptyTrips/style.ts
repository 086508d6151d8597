import { createStyleHook } from '../../theme/createStyleHook';
import { EMPTY_STATE_BUTTON, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors, shadows }) => ({
    introduction: { alignItems: 'center', gap: 20, paddingTop: 32, paddingBottom: 20 },
    illustration: { width: '100%', maxWidth: 380, paddingBottom: 24 },
    postcards: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
    postcard: {
        paddingHorizontal: 6,
        paddingTop: 6,
        borderRadius: RADII.card,
        backgroundColor: colors.onBrand,
        boxShadow: shadows.overImage,
    },
    centerPostcard: { zIndex: 1, width: '41%', marginHorizontal: '-6.5%' },
    sidePostcard: { width: '33%' },
    startPostcard: { transform: [{ translateY: 6 }, { rotate: '-10deg' }] },
    endPostcard: { transform: [{ translateY: 6 }, { rotate: '10deg' }] },
    postcardPicture: { width: '100%', aspectRatio: 0.87, borderRadius: RADII.panel },
    // The lettering is a part of the illustration, so it has a fixed size.
    postcardName: { paddingHorizontal: 4, fontSize: 14, lineHeight: 32 },
    text: { width: '100%', maxWidth: 300, gap: 6 },
    button: EMPTY_STATE_BUTTON,
    suggestions: { gap: 8 },
}));
