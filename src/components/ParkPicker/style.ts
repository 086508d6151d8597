import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
    search: { paddingTop: 4, paddingBottom: 12 },
    emptyState: { paddingTop: 24 },
}));
