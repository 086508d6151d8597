import { createStyleHook } from '../../theme/createStyleHook';
import {
    CARD_GAP,
    CENTERED_COLUMN,
    MIN_TOUCH_SIZE,
    SCREEN_MARGIN,
    TAB_CONTENT_BOTTOM_PADDING,
} from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    content: { paddingTop: 4, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
    column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
    headerActions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
    mapCard: { marginTop: CARD_GAP, paddingHorizontal: 28, paddingVertical: 8 },
    shareButton: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingHorizontal: 0 },
}));
