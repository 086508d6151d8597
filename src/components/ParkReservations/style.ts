import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

const WRAPPING_ROW = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
} as const;

export const useStyles = createStyleHook(({ colors }) => ({
    status: { gap: 6, paddingTop: 12, paddingBottom: 14 },
    wrappingRow: WRAPPING_ROW,
    shrink: { flexShrink: 1 },
    fill: { flex: 1 },
    rule: {
        gap: 6,
        marginTop: 4,
        padding: 12,
        borderRadius: RADII.panel,
        backgroundColor: colors.surfaceMuted,
    },
    ruleFacts: { flexShrink: 1, gap: 3 },
    ruleFact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    noteRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 12,
    },
    reserveRow: { ...WRAPPING_ROW, paddingVertical: 12 },
    reserveText: { flexGrow: 1, flexBasis: '55%' },
}));
