import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    stack: { gap: 8 },
    shrink: { flexShrink: 1 },
    datesCard: { paddingVertical: 0 },
    cardAction: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
    actionRow: { flexDirection: 'row', gap: 10 },
    actionCell: { justifyContent: 'center' },
    actionButton: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 6,
    },
    inlineActionCell: { flex: 1 },
    verticalDivider: { width: 1, marginVertical: 12, backgroundColor: colors.divider },
    horizontalDivider: { height: 1, backgroundColor: colors.divider },
    dateRange: { paddingVertical: 12 },
    dateRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    length: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    inlineLength: { flex: 1, minWidth: 72 },
    connector: { flex: 1, overflow: 'hidden', flexDirection: 'row', alignItems: 'center' },
    line: { flex: 1, height: 2, backgroundColor: colors.progressFill },
    endpoint: {
        width: 8,
        height: 8,
        borderWidth: 2,
        borderColor: colors.progressFill,
        borderRadius: RADII.full,
    },
    filledEndpoint: { backgroundColor: colors.progressFill },
    prompt: { gap: 16 },
    promptRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    promptText: { flexShrink: 1, gap: 2 },
}));
