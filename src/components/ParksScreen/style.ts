import { createStyleHook } from '../../theme/createStyleHook';
import {
    CARD_GAP,
    CENTERED_COLUMN,
    EMPTY_STATE_BUTTON,
    MIN_TOUCH_SIZE,
    SCREEN_MARGIN,
    TAB_CONTENT_BOTTOM_PADDING,
} from '../../theme/layout';

/** Each cell adds half a gap, which completes the screen margin. */
export const GRID_PADDING = SCREEN_MARGIN - CARD_GAP / 2;

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    searchRow: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
    searchField: { flex: 1 },
    listHeader: { marginHorizontal: -GRID_PADDING },
    listFooter: { paddingHorizontal: CARD_GAP / 2, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
    hidden: { display: 'none' },
    cell: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
    resultRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: 6,
    },
    wrappingText: { flexShrink: 1 },
    emptyState: {
        paddingHorizontal: 24,
        paddingTop: 32,
        paddingBottom: TAB_CONTENT_BOTTOM_PADDING,
    },
    clearButton: EMPTY_STATE_BUTTON,
    mapColumn: CENTERED_COLUMN,
    mapCard: { marginHorizontal: SCREEN_MARGIN, marginTop: 6, padding: 0 },
    map: { paddingHorizontal: 10, paddingBottom: 10 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 12 },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
}));
