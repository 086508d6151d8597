import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

export const useStyles = createStyleHook(({ colors }) => ({
    facts: { gap: 6 },
    dayChips: { ...WRAPPING_ROW, columnGap: 8, rowGap: 12, paddingTop: 2 },
    release: {
        gap: 2,
        padding: 14,
        borderRadius: RADII.card,
        backgroundColor: colors.surfaceMuted,
    },
    releaseHeader: {
        ...WRAPPING_ROW,
        justifyContent: 'space-between',
        columnGap: 8,
        paddingBottom: 2,
    },
    releaseActions: {
        ...WRAPPING_ROW,
        justifyContent: 'space-between',
        columnGap: 8,
        rowGap: 12,
        paddingTop: 10,
    },
    releaseButton: { maxWidth: '100%' },
    shrink: { flexShrink: 1 },
}));
