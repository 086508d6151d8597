import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    evidenceCard: { gap: 16 },
    evidence: { gap: 6 },
    bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: RADII.full },
    official: { backgroundColor: colors.progressFill },
    secondary: { backgroundColor: colors.chartMuted },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 16,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    legendDot: { width: 8, height: 8, borderRadius: RADII.full },
    legendText: { flexShrink: 1 },
    credit: { gap: 2, paddingVertical: 14 },
    creditLinks: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 8,
        rowGap: 12,
        paddingTop: 8,
    },
}));
