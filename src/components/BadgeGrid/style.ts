import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const ROW_PADDING = 6;

export const useStyles = createStyleHook(({ colors, shadows }) => ({
    row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING, backgroundColor: colors.surface },
    firstRow: { paddingTop: 8, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
    // Overlaps the row above, so that pixel rounding leaves no gap between their backgrounds.
    followingRow: { marginTop: -1 },
    lastRow: {
        paddingBottom: 6,
        borderBottomStartRadius: RADII.card,
        borderBottomEndRadius: RADII.card,
    },
    onlyRow: { justifyContent: 'center', boxShadow: shadows.card },
    cell: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: 7 },
    name: { maxWidth: '100%', marginTop: 5, fontWeight: '500' },
    earnedName: { fontWeight: '600' },
    date: { maxWidth: '100%', fontWeight: '400' },
    regionChip: { marginEnd: 'auto', marginVertical: 6 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 12 },
    emptyCard: { paddingVertical: 32 },
}));
