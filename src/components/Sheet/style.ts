import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const SHEET_PADDING = 20;

export const useStyles = createStyleHook(({ colors }) => ({
    backdrop: { backgroundColor: colors.modalScrim },
    background: {
        overflow: 'hidden',
        borderTopStartRadius: RADII.sheet,
        borderTopEndRadius: RADII.sheet,
        backgroundColor: colors.surface,
    },
    handleArea: { alignItems: 'center', paddingTop: 8, paddingBottom: 12 },
    handle: { width: 36, height: 4, borderRadius: RADII.full, backgroundColor: colors.chartMuted },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: SHEET_PADDING,
        paddingBottom: 8,
    },
    // The negative margin keeps the line from changing the overflow that it indicates.
    divider: { height: 1, marginTop: -1, backgroundColor: colors.divider },
    title: { flex: 1 },
    content: { gap: 16, paddingHorizontal: SHEET_PADDING, paddingVertical: 6 },
    footer: { gap: 4, paddingHorizontal: SHEET_PADDING, paddingTop: 12 },
    question: { gap: 8 },
}));
