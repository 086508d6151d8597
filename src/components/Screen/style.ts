import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN, TAB_CONTENT_BOTTOM_PADDING } from '../../theme/layout';

export const HEADER_HEIGHT = 58;

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    header: { borderBottomWidth: 1, borderColor: colors.transparent },
    collapsedHeader: { borderColor: colors.canvasDivider },
    headerRow: {
        ...CENTERED_COLUMN,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: HEADER_HEIGHT,
        paddingHorizontal: SCREEN_MARGIN,
    },
    headerText: { flexGrow: 1, flexShrink: 1 },
    content: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
    tabContent: { flexGrow: 1, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
}));
