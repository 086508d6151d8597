import { createStyleHook } from '../../theme/createStyleHook';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    card: { ...getCardSurface(theme), flexGrow: 1, overflow: 'hidden' },
    horizontalCard: { flexDirection: 'row', minHeight: 148 },
    gridPicture: { width: '100%', aspectRatio: 3 / 2 },
    widePicture: { width: '100%', aspectRatio: 9 / 4 },
    horizontalPicture: { width: '42%' },
    body: { flexGrow: 1, paddingHorizontal: 12, paddingTop: 9, paddingBottom: 11 },
    horizontalBody: { flex: 1, paddingHorizontal: 14, paddingTop: 13, paddingBottom: 14 },
    detail: { marginTop: 4 },
    badge: { flexDirection: 'row', marginTop: 'auto', marginHorizontal: -2, paddingTop: 6 },
    checkmark: {
        position: 'absolute',
        top: 8,
        end: 8,
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADII.full,
        borderColor: theme.colors.onBrand,
        // The picture behind the checkmark is the same in both themes.
        backgroundColor: LIGHT_COLORS.positiveText,
    },
}));
