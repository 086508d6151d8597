import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

/** The border and padding of the selection frame. */
const FRAME_WIDTH = 4;

export const useStyles = createStyleHook(({ colors }) => ({
    options: { gap: 4, marginHorizontal: -FRAME_WIDTH },
    horizontalOptions: { flexDirection: 'row' },
    columnOption: { flex: 1, gap: 6 },
    rowOption: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    frame: {
        padding: FRAME_WIDTH / 2,
        borderWidth: FRAME_WIDTH / 2,
        borderRadius: RADII.tile + FRAME_WIDTH,
        borderColor: colors.transparent,
    },
    rowFrame: { width: 92 },
    selectedFrame: { borderColor: colors.progressFill },
    caption: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
    },
    label: { flexShrink: 1 },
    preview: {
        flexDirection: 'row',
        height: 72,
        overflow: 'hidden',
        borderRadius: RADII.tile,
    },
    startHalf: { flex: 1, paddingTop: 20, paddingStart: 9, paddingEnd: 2 },
    endHalf: { flex: 1, paddingTop: 20, paddingStart: 2, paddingEnd: 9 },
    titleBar: {
        position: 'absolute',
        start: 9,
        top: 9,
        width: 26,
        height: 5,
        borderRadius: RADII.full,
    },
    parkCard: { height: 34, overflow: 'hidden', borderRadius: 4 },
    parkPicture: { height: 23 },
    tabBar: {
        position: 'absolute',
        start: 0,
        end: 0,
        bottom: 0,
        height: 11,
        borderTopStartRadius: 6,
        borderTopEndRadius: 6,
        backgroundColor: colors.brandSurface,
    },
}));
