import { BOOK_COLORS } from '../../theme/bookColors';
import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ shadows }) => ({
    card: { gap: 16 },
    horizontalCard: { flexDirection: 'row', alignItems: 'center' },
    text: { flexShrink: 1, gap: 2 },
    book: {
        width: 78,
        height: 98,
        marginStart: 4,
        paddingEnd: 3,
        paddingBottom: 2,
        borderRadius: 6,
        backgroundColor: BOOK_COLORS.pages,
        boxShadow: shadows.overImage,
        transform: [{ rotate: '-4deg' }],
    },
    cover: { flex: 1, overflow: 'hidden', borderRadius: 4, backgroundColor: BOOK_COLORS.cover },
    coverBand: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingVertical: 3,
    },
    coverPicture: { flex: 1 },
    spine: {
        position: 'absolute',
        start: 0,
        top: 0,
        bottom: 0,
        width: 4,
        backgroundColor: BOOK_COLORS.spineShade,
    },
}));
