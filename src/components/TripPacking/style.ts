import { createStyleHook } from '../../theme/createStyleHook';
import { EMPTY_STATE_BUTTON, MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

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
    emptyStateButton: EMPTY_STATE_BUTTON,
    footnote: { paddingHorizontal: 32, paddingTop: 20 },
    restoreButton: { marginTop: 12 },

    progressCard: { gap: 12, marginTop: 14 },
    progressTitle: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
    bar: { overflow: 'hidden', flexDirection: 'row', height: 8, borderRadius: RADII.full },
    segmentedBar: { gap: 3 },
    segment: { flex: 1, backgroundColor: colors.divider },
    roundedSegment: { borderRadius: RADII.full },
    filledSegment: { backgroundColor: colors.progressFill },

    checklistActions: { flexDirection: 'row', alignItems: 'center', gap: 4, marginStart: 'auto' },
    editCircle: { padding: 6, borderRadius: RADII.full, backgroundColor: colors.surface },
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
    name: { maxWidth: '100%' },
    unpackedName: { fontWeight: '500' },
    entryActions: { flexDirection: 'row', marginEnd: -12 },
}));
