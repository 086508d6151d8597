import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    content: { gap: CARD_GAP },
    option: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    optionText: { flex: 1, gap: 6 },
    pill: { alignSelf: 'flex-start' },
    addIcon: { padding: 6, borderRadius: RADII.full, backgroundColor: colors.positiveSurface },
}));
