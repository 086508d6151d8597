import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    field: {
        ...getCardSurface(theme),
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: 14,
    },
    input: { flex: 1, paddingHorizontal: 10 },
    clearButton: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
