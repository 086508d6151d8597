import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, RADII, TAB_BAR_HEIGHT } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    bar: {
        // The bar overlaps the screen, so that content shows behind its rounded corners.
        marginTop: -RADII.tabBar,
        borderTopStartRadius: RADII.tabBar,
        borderTopEndRadius: RADII.tabBar,
        backgroundColor: colors.brandSurface,
    },
    tabs: { ...CENTERED_COLUMN, flexDirection: 'row', paddingHorizontal: 8 },
    tab: {
        flex: 1,
        height: TAB_BAR_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingTop: 4,
    },
}));
