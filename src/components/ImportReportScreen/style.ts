import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    content: {
        ...CENTERED_COLUMN,
        flexGrow: 1,
        justifyContent: 'center',
        gap: 24,
        padding: SCREEN_MARGIN,
    },
}));
