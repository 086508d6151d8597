import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    fill: { flex: 1 },
    timeRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    orderCard: { gap: 8, padding: 8 },
    orderRow: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADII.panel },
    editedRow: { backgroundColor: colors.positiveSurface },
}));
