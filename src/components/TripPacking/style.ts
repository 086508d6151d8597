import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    wrappingRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
        rowGap: 4,
    },
    iconButton: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
    },
    emptyState: { paddingTop: 32 },
    footer: { gap: 10, paddingHorizontal: 8, paddingTop: 20 },

    progressCard: { gap: 12, marginTop: 14 },
    bar: { overflow: 'hidden', flexDirection: 'row', height: 8, borderRadius: RADII.full },
    segmentedBar: { gap: 3 },
    segment: { flex: 1, backgroundColor: colors.divider },
    roundedSegment: { borderRadius: RADII.full },
    filledSegment: { backgroundColor: colors.progressFill },

    sectionActions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center' },
    toggle: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 8,
    },
    stackedLabels: { alignItems: 'flex-start', gap: 4 },
    name: { flexShrink: 1, fontWeight: '500' },
    entryActions: { flexDirection: 'row', marginEnd: -12 },
}));
