import { createStyleHook } from '../../theme/createStyleHook';
import {
    CENTERED_COLUMN,
    MAX_CONTENT_WIDTH,
    MIN_TOUCH_SIZE,
    RADII,
    SCREEN_MARGIN,
} from '../../theme/layout';

export const ACTION_HEIGHT = 32;

const BUTTON = {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
} as const;

export const useStyles = createStyleHook(({ colors, shadows, dark }) => ({
    container: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
    toast: {
        ...CENTERED_COLUMN,
        maxWidth: MAX_CONTENT_WIDTH - 2 * SCREEN_MARGIN,
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: 16,
        borderWidth: 1,
        borderColor: dark ? colors.brandDivider : colors.toastSurface,
        borderRadius: RADII.card,
        // In the dark theme, `toastSurface` is indistinguishable from a card.
        backgroundColor: dark ? colors.surfaceMuted : colors.toastSurface,
        boxShadow: shadows.toast,
    },
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        paddingVertical: 13,
    },
    bodyBesideIcon: { paddingStart: 12 },
    text: { flexGrow: 0 },
    actionButton: { ...BUTTON, maxWidth: '100%', minHeight: ACTION_HEIGHT },
    closeButton: { ...BUTTON, minHeight: MIN_TOUCH_SIZE },
}));
