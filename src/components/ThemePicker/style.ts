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
        aspectRatio: 1.4,
        overflow: 'hidden',
        borderRadius: RADII.tile,
    },
    startHalf: { flex: 1, justifyContent: 'center', paddingStart: 9, paddingEnd: 2 },
    endHalf: { flex: 1, justifyContent: 'center', paddingStart: 2, paddingEnd: 9 },
    titleBar: {
        position: 'absolute',
        start: 9,
        top: '12%',
        width: 26,
        height: 5,
        borderRadius: RADII.full,
    },
    parkCard: { aspectRatio: 1.15, overflow: 'hidden', borderRadius: 4 },
    parkPicture: { width: '100%', aspectRatio: 1.7 },
    tabBar: {
        position: 'absolute',
        start: 0,
        end: 0,
        bottom: 0,
        height: '15%',
        borderTopStartRadius: 6,
        borderTopEndRadius: 6,
        backgroundColor: colors.brandSurface,
    },
}));
