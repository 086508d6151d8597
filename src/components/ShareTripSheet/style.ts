import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    preview: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
    footer: { gap: 8 },
}));
