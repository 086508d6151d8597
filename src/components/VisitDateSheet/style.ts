import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

/** The space around each option, which belongs to its touch target. */
const OPTION_INSET = 3;
/** The tallest panel at the default font scale, so that the sheet keeps its height. */
const PANEL_HEIGHT = 5 * MIN_TOUCH_SIZE;

export const useStyles = createStyleHook(({ colors }) => ({
    // A top margin that exceeds the sheet's content padding clips tall characters.
    hint: { marginTop: -6, marginBottom: -4 },
    tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 * OPTION_INSET },
    tab: {
        flexGrow: 1,
        minWidth: '30%',
        paddingStart: 10,
        paddingEnd: 6,
        paddingVertical: 7,
        borderWidth: 2,
        borderRadius: RADII.card,
        borderColor: colors.divider,
    },
    selectedTab: { borderColor: colors.positiveText },
    panel: { minHeight: PANEL_HEIGHT, justifyContent: 'space-between', gap: 12 },
    divider: { height: 1, backgroundColor: colors.divider },
    grid: {
        flexGrow: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'stretch',
        marginHorizontal: -OPTION_INSET,
    },
    option: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, padding: OPTION_INSET },
    optionSurface: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingVertical: 3,
        borderRadius: RADII.tile,
        backgroundColor: colors.surfaceMuted,
    },
    selectedOption: { backgroundColor: colors.actionFill },
    plainOption: {
        flexGrow: 0,
        minHeight: 36,
        borderRadius: RADII.sheet,
        backgroundColor: colors.transparent,
    },
    selectedPlainOption: { backgroundColor: colors.positiveSurface },
}));
