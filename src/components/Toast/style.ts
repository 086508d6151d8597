import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../theme/layout';

/** Clears both the tab bar and an editor's Save button. */
export const TOAST_BOTTOM_OFFSET = 84;

export const useStyles = createStyleHook(({ colors, shadows, dark }) => ({
    container: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
    toast: {
        ...CENTERED_COLUMN,
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: 16,
        paddingVertical: 4,
        borderWidth: 1,
        borderColor: dark ? colors.divider : colors.toastSurface,
        borderRadius: RADII.card,
        backgroundColor: colors.toastSurface,
        boxShadow: shadows.toast,
    },
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        paddingStart: 12,
    },
    text: { flexGrow: 0, marginVertical: 8 },
    button: {
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
