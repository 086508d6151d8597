import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const CHIP_HEIGHT = 36;

export const useStyles = createStyleHook(({ colors }) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: RADII.sheet,
        backgroundColor: colors.surface,
    },
    muted: { backgroundColor: colors.surfaceMuted },
    selected: { backgroundColor: colors.actionFill },
    label: { flexShrink: 1 },
}));
