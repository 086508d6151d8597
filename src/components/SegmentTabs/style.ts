import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/layout';

const TAB_PADDING = 6;

export const useStyles = createStyleHook(({ colors }) => ({
    bar: {
        borderBottomWidth: 1,
        borderColor: colors.canvasDivider,
        backgroundColor: colors.canvas,
    },
    scrollView: CENTERED_COLUMN,
    tabs: { paddingHorizontal: SCREEN_MARGIN - TAB_PADDING },
    tab: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: TAB_PADDING,
        paddingVertical: 8,
    },
    underline: {
        position: 'absolute',
        start: TAB_PADDING,
        end: TAB_PADDING,
        bottom: 0,
        height: 4,
        borderTopStartRadius: 4,
        borderTopEndRadius: 4,
        backgroundColor: colors.progressFill,
    },
}));
