import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    card: { gap: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    stack: { alignItems: 'flex-start', gap: 10 },
    header: { minHeight: MIN_TOUCH_SIZE },
    inlineText: { flex: 1, gap: 2 },
    stackedText: { alignSelf: 'stretch', gap: 2 },
    cells: { flexDirection: 'row', gap: 4 },
    cell: {
        alignItems: 'center',
        minWidth: 44,
        padding: 6,
        borderRadius: RADII.panel,
        backgroundColor: colors.brandPanel,
    },
    inlineAction: { maxWidth: '50%' },
}));
