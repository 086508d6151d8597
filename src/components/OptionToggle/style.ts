import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 3,
        borderRadius: RADII.sheet,
        backgroundColor: colors.surface,
    },
    mutedTrack: { backgroundColor: colors.surfaceMuted },
    option: { paddingHorizontal: 12 },
    growingOption: { flexGrow: 1 },
}));
