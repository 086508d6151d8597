import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ colors }) => ({
    card: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingVertical: 12 },
    stackedCard: { alignItems: 'center', gap: 12 },
    details: { flex: 1, gap: 10 },
    stackedDetails: { alignSelf: 'stretch', alignItems: 'center', gap: 10 },
    statistics: { flexDirection: 'row', gap: 16, maxWidth: '100%' },
    statistic: { flexShrink: 1 },
    divider: { width: 1, backgroundColor: colors.brandDivider },
    ringCaption: { marginTop: -3 },
    message: { fontWeight: '500' },
}));
