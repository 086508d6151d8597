import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const SMALL_BUTTON_HEIGHT = 36;
export const ICON_BUTTON_SIZE = 44;

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = createStyleHook(({ colors }) => ({
    button: {
        ...CENTERED,
        flexDirection: 'row',
        gap: 8,
        minHeight: 52,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADII.card,
    },
    smallButton: {
        gap: 6,
        minHeight: SMALL_BUTTON_HEIGHT,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: RADII.sheet,
    },
    sortButton: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingHorizontal: 0 },
    label: { flexShrink: 1 },
    row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    rowItem: { flexGrow: 1, maxWidth: '100%' },
    iconButton: {
        ...CENTERED,
        width: ICON_BUTTON_SIZE,
        height: ICON_BUTTON_SIZE,
        borderRadius: RADII.card,
    },
    addButton: {
        alignItems: 'center',
        justifyContent: 'flex-end',
        flexDirection: 'row',
        flexShrink: 1,
        gap: 8,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
    },
    addCircle: {
        ...CENTERED,
        width: 32,
        height: 32,
        borderRadius: RADII.full,
        backgroundColor: colors.actionFill,
    },
}));
