import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, RADII, SCREEN_MARGIN } from '../../theme/layout';
import { HEADER_HEIGHT } from '../Screen/style';

export const FOOTER_PADDING = 12;

const COLUMN = { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN };

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    header: {
        ...COLUMN,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: HEADER_HEIGHT,
    },
    title: { flex: 1 },
    divider: { height: 1, backgroundColor: colors.canvasDivider },
    hiddenDivider: { opacity: 0 },
    content: { ...COLUMN, gap: 16, paddingTop: 6, paddingBottom: 24 },
    footer: {
        paddingTop: FOOTER_PADDING,
        borderTopStartRadius: RADII.tabBar,
        borderTopEndRadius: RADII.tabBar,
        backgroundColor: colors.surface,
        // Separates the footer from the cards and fields that scroll behind it.
        boxShadow: `0px -1px 0px ${colors.divider}`,
    },
    footerContent: { ...COLUMN, gap: 8 },
}));
