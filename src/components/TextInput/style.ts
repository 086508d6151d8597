import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    input: {
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 8,
        color: colors.textPrimary,
    },
    // Unlike Text, TextInput does not mirror its alignment.
    rightToLeft: { textAlign: 'right' },
}));
