import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN, TAB_CONTENT_BOTTOM_PADDING } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
    header: { paddingTop: 4 },
    item: { paddingBottom: 8 },
    footer: { paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
}));
