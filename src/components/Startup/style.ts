import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../theme/layout';

const COLUMN = { ...CENTERED_COLUMN, maxWidth: 460, paddingHorizontal: SCREEN_MARGIN };

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    content: { ...COLUMN, flexGrow: 1, gap: 24, paddingTop: SCREEN_MARGIN },
    explanation: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8 },
    footer: { ...COLUMN, gap: 8, paddingTop: 12, paddingBottom: SCREEN_MARGIN },
}));
