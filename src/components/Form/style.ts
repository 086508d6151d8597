import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors, shadows }) => ({
    field: { gap: 6 },
    labelRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    shrink: { flexShrink: 1 },
    frame: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
        boxShadow: shadows.card,
    },
    focusedFrame: { borderColor: colors.positiveText },
    invalidFrame: { borderColor: colors.errorText },
    multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
    picker: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    checkboxRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
    error: { flexDirection: 'row', gap: 6 },
}));
