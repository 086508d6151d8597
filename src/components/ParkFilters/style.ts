import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    filterButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, flexGrow: 1 },
    filterCount: {
        position: 'absolute',
        top: -6,
        end: -6,
        minWidth: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADII.full,
        borderColor: colors.canvas,
        backgroundColor: colors.attentionFill,
        pointerEvents: 'none',
    },
    // The vertical padding keeps the hit slop of each chip inside the scroll view.
    quickFilters: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 6 },
    section: { gap: 8 },
    switchRow: {
        paddingVertical: 4,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
    monthGrid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginHorizontal: -3 },
    monthCell: { flexGrow: 1, paddingHorizontal: 3 },
    monthChip: { paddingHorizontal: 2 },
    chipGroup: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, columnGap: 6 },
    iconChip: { flexGrow: 1, gap: 5, paddingHorizontal: 10 },
    // Takes the free space of the last row, so that its chips keep their natural width.
    lastRowSpacer: { flexGrow: 20 },
    footer: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
    clearButton: { flexGrow: 1, maxWidth: '100%' },
    showButton: { flexGrow: 8, maxWidth: '100%' },
}));
