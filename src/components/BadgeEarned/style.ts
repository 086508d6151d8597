import { PARKS } from '../../catalog/parks';
import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../theme/layout';

export const CONTENT_PADDING = 20;

const TICK_WIDTH = 3;
const TICK_GAP = 2;

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.brandSurface },
    content: {
        ...CENTERED_COLUMN,
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 28,
        padding: CONTENT_PADDING,
    },
    text: { alignSelf: 'stretch', gap: 4 },
    // Ticks of a fractional width would be rounded to uneven pixel widths.
    progress: {
        width: '100%',
        maxWidth: PARKS.length * (TICK_WIDTH + TICK_GAP) - TICK_GAP,
        gap: 8,
    },
    progressCaptions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    ticks: { flexDirection: 'row', alignItems: 'center', gap: TICK_GAP, height: 24 },
    tick: { flex: 1, height: 14, borderRadius: 2, backgroundColor: colors.brandDivider },
    filledTick: { backgroundColor: colors.brandHighlight },
    newTick: {
        position: 'absolute',
        top: -5,
        bottom: -5,
        width: '100%',
        borderRadius: 2,
        backgroundColor: colors.onBrand,
    },
    actions: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
