import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    parkCard: { ...getCardSurface(theme), overflow: 'hidden' },
    parkPicture: { width: '100%', aspectRatio: 3.1 },
    parkRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
        paddingHorizontal: 14,
        paddingVertical: 10,
    },
    changeLabel: {
        paddingHorizontal: 14,
        paddingVertical: 9,
        borderRadius: RADII.sheet,
        backgroundColor: theme.colors.positiveSurface,
    },
    dates: { gap: 8 },
    dateRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        columnGap: 8,
        rowGap: 16,
    },
    dateField: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
    contentRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 13 },
}));
