import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    card: { gap: 8, padding: 8 },
    fill: { flex: 1 },
    priceSummary: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 8 },
    note: { paddingHorizontal: 8, paddingVertical: 4 },
    ratesNote: { marginTop: -6, paddingHorizontal: 8, paddingBottom: 4 },
    parkingTag: { gap: 8, paddingTop: 8, borderTopWidth: 1, borderColor: colors.divider },
    columns: { flexDirection: 'row', paddingVertical: 8 },
    column: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
    dividedColumn: { borderStartWidth: 1, borderColor: colors.divider },
    columnPrice: { marginTop: 8 },
    stackedPrices: { paddingHorizontal: 8 },
    panel: { paddingHorizontal: 12, borderRadius: RADII.panel },
    warningPanel: { backgroundColor: colors.warningSurface },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
    stackedRow: { paddingVertical: 10 },
}));
