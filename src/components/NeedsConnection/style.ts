import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';
import { SHEET_PADDING } from '../Sheet/style';

export const useStyles = createStyleHook(({ colors }) => ({
    linkPanel: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: RADII.card,
        backgroundColor: colors.surfaceMuted,
    },
    linkText: { flex: 1 },
    closeButton: { position: 'absolute', top: 2, end: SHEET_PADDING },
}));
