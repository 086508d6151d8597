import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const TEXT_BUTTON_HEIGHT = 32;
export const SUMMARY_HEIGHT = 24;
export const BELL_BUTTON_SIZE = 36;
const MIN_SUMMARY_WIDTH = 116;
const NODE_SIZE = 24;
const TIME_CELL_GAP = 8;
const TIME_CELL_BORDER_WIDTH = 1;

const ROW = { flexDirection: 'row', alignItems: 'center' } as const;

export const useStyles = createStyleHook(({ colors }) => ({
    sections: { gap: 8 },
    shrink: { flexShrink: 1 },
    textButton: { ...ROW, flexShrink: 1, gap: 4, minHeight: TEXT_BUTTON_HEIGHT },

    card: { paddingBottom: 0 },
    cardFooter: { borderTopWidth: 1, borderTopColor: colors.divider },
    footerButton: { minHeight: MIN_TOUCH_SIZE },

    item: { flexDirection: 'row', gap: 10 },
    track: { alignItems: 'center', width: NODE_SIZE },
    node: {
        alignItems: 'center',
        justifyContent: 'center',
        width: NODE_SIZE,
        height: NODE_SIZE,
        borderRadius: RADII.full,
    },
    dot: { width: 10, height: 10, borderRadius: RADII.full },
    hollowDot: { width: 12, height: 12, borderWidth: 2, borderColor: colors.outline },
    line: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.divider },
    itemBody: { flex: 1 },
    itemHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
    summary: {
        flexGrow: 1,
        flexBasis: MIN_SUMMARY_WIDTH,
        gap: 2,
        minHeight: SUMMARY_HEIGHT,
        paddingTop: 1,
    },
    stackedTrailing: { alignItems: 'flex-start', paddingVertical: 6 },
    bellButton: { width: BELL_BUTTON_SIZE, height: BELL_BUTTON_SIZE, borderRadius: RADII.full },
    sourceLink: {
        ...ROW,
        flexWrap: 'wrap',
        alignContent: 'flex-start',
        alignSelf: 'flex-start',
        columnGap: 3,
        maxWidth: '100%',
        // The target includes the gap below the row. A `hitSlop` would overlap the controls above.
        minHeight: MIN_TOUCH_SIZE,
        paddingTop: 6,
        paddingBottom: 16,
    },
    sourceTarget: { ...ROW, gap: 2, maxWidth: '100%' },
    sourceText: { flexShrink: 1, fontWeight: '400' },

    groupToggle: { minHeight: MIN_TOUCH_SIZE },
    groupMember: { ...ROW, gap: 8, borderTopWidth: 1, borderTopColor: colors.divider },
    groupMemberName: {
        justifyContent: 'center',
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 6,
    },

    panel: {
        gap: 10,
        marginVertical: 6,
        padding: 12,
        borderRadius: RADII.panel,
        backgroundColor: colors.surfaceMuted,
    },
    panelButton: { minHeight: MIN_TOUCH_SIZE },
    timeCellsClip: { overflow: 'hidden' },
    timeCells: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: TIME_CELL_GAP,
        rowGap: 6,
        // Moves the border of each line's first cell outside `timeCellsClip`.
        marginStart: -(TIME_CELL_GAP + TIME_CELL_BORDER_WIDTH),
    },
    timeCell: {
        flexGrow: 1,
        maxWidth: '100%',
        paddingStart: TIME_CELL_GAP,
        borderStartWidth: TIME_CELL_BORDER_WIDTH,
        borderStartColor: colors.divider,
    },

    notice: { flexDirection: 'row', gap: 10, paddingHorizontal: 16, paddingVertical: 12 },
    noticeIcon: { alignItems: 'center', width: NODE_SIZE },
    noticeBody: { flex: 1, gap: 6 },
    footnote: { paddingVertical: 4 },
}));
