import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const NOTCH_RADIUS = 8;

export const useStyles = createStyleHook(({ colors }) => ({
    // A card shadow would outline the notches, which are drawn in the canvas color.
    ticket: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
    headerBackground: { backgroundColor: colors.brandSurface },
    header: { gap: 12, minHeight: 80, paddingHorizontal: 16, paddingVertical: 12 },
    headerRow: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1, gap: 2 },
    stackedName: { gap: 2 },
    divider: { zIndex: 1, marginVertical: -NOTCH_RADIUS },
    pending: {
        gap: 6,
        marginHorizontal: 16,
        paddingVertical: 14,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
    pendingHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    pendingStatus: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 8,
    },
    wideButton: { marginTop: 4 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        minHeight: 52,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: 4 },
    shrink: { flexShrink: 1 },
    code: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
    notes: {
        marginHorizontal: 16,
        paddingVertical: 12,
        borderTopWidth: 1,
        borderColor: colors.divider,
    },
    warning: { minHeight: 0, paddingHorizontal: 16, paddingVertical: 8, borderRadius: 0 },
}));
