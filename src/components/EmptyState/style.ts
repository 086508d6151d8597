import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors, shadows }) => ({
    container: { alignItems: 'center', gap: 20 },
    illustration: {
        padding: 5,
        borderRadius: RADII.full,
        backgroundColor: colors.surface,
        boxShadow: shadows.card,
    },
    picture: { width: 168, height: 168, borderRadius: 84 },
    compactPicture: { width: 80, height: 80, borderRadius: 40 },
    iconTile: {
        position: 'absolute',
        end: -6,
        bottom: 2,
        width: 60,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderRadius: 18,
        borderColor: colors.surface,
        backgroundColor: colors.brandSurface,
    },
    compactIconTile: { end: -16, bottom: -4, width: 44, height: 44, borderRadius: 14 },
    text: { width: '100%', maxWidth: 420, gap: 6 },
    narrowMessage: { alignSelf: 'center', maxWidth: 310 },
}));
