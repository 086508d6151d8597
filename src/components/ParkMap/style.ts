import { MAP } from '../../catalog/map';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const POINTER_SIZE = 10;

export const useStyles = createStyleHook(({ colors, shadows }) => ({
    canvas: { width: '100%', aspectRatio: MAP.width / MAP.height },
    insetLabels: { flexDirection: 'row', paddingTop: 3 },
    insetLabel: { flexBasis: 0, minWidth: 0 },
    callout: {
        position: 'absolute',
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADII.panel,
        backgroundColor: colors.actionFill,
        boxShadow: shadows.overImage,
    },
    unmeasuredCallout: { opacity: 0 },
    calloutText: { fontSize: 12, lineHeight: 15 },
    pointer: {
        position: 'absolute',
        width: POINTER_SIZE,
        height: POINTER_SIZE,
        borderRadius: 2,
        backgroundColor: colors.actionFill,
        transform: [{ rotate: '45deg' }],
    },
    upwardPointer: { top: -4 },
    downwardPointer: { bottom: -4 },
}));
