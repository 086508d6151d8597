import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    box: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 24,
        height: 24,
        borderWidth: 2,
        borderRadius: RADII.panel,
        borderColor: colors.outline,
    },
    checkedBox: { borderColor: colors.progressFill, backgroundColor: colors.progressFill },
}));
