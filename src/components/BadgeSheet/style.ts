import { createStyleHook } from '../../theme/createStyleHook';

const BACKDROP_HEIGHT = 300;
/** The sheet's handle and content padding. */
const BADGE_TOP_OFFSET = 30;

export const useStyles = createStyleHook(() => ({
    backdrop: { height: BACKDROP_HEIGHT, overflow: 'hidden', paddingTop: BADGE_TOP_OFFSET },
    header: { alignItems: 'center' },
    closeButton: { position: 'absolute', top: 0, end: 0 },
    name: { marginTop: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 58, paddingVertical: 8 },
    rowBody: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
    },
    rowText: { flexShrink: 1 },
    rowAction: { maxWidth: '100%' },
    addButton: { justifyContent: 'flex-start', gap: 14, minHeight: 48, paddingHorizontal: 1 },
    actions: { gap: 8 },
}));
