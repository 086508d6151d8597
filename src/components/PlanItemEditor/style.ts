import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    outingCard: { gap: 8 },
    clearButton: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        end: 0,
        alignItems: 'center',
        justifyContent: 'center',
        width: MIN_TOUCH_SIZE,
    },
    orderCard: { gap: 8, padding: 8 },
    orderRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        padding: 8,
        borderRadius: RADII.panel,
    },
    editedRow: { backgroundColor: colors.positiveSurface },
    orderColumns: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 12,
    },
}));
