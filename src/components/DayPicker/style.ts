import { createStyleHook } from '../../theme/createStyleHook';
import { RADII, SCREEN_MARGIN } from '../../theme/layout';
import { SHEET_PADDING } from '../Sheet/style';

const DOT_SIZE = 5;

export const useStyles = createStyleHook(({ colors, dark }) => ({
    viewport: { marginHorizontal: -SCREEN_MARGIN },
    sheetViewport: { marginHorizontal: -SHEET_PADDING },
    cells: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
    sheetCells: { paddingHorizontal: SHEET_PADDING },
    cell: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 68,
        paddingHorizontal: 2,
        paddingVertical: 7,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
    },
    mutedCell: { backgroundColor: colors.surfaceMuted },
    selectedCell: { backgroundColor: colors.actionFill },
    dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE, marginTop: 3, marginBottom: 2 },
    dot: { width: DOT_SIZE, borderRadius: RADII.full, backgroundColor: colors.progressFill },
    selectedDot: { backgroundColor: dark ? colors.onAction : colors.brandHighlight },
}));
