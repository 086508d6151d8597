import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    card: { gap: 4, paddingVertical: 6 },
    amountRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    amountLabel: { flex: 1 },
    totalRow: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.divider },
    breakdown: { borderTopWidth: 1, borderTopColor: colors.divider },
    note: { paddingVertical: 6 },
    panel: { gap: 4, padding: 12, borderRadius: RADII.panel, backgroundColor: colors.surfaceMuted },
    savingsPanel: { backgroundColor: colors.positiveSurface },
}));
