import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    card: { ...getCardSurface(theme), overflow: 'hidden', paddingBottom: 4 },
    pictures: { flexDirection: 'row', gap: 2, width: '100%', aspectRatio: 3.1 },
    picture: { flex: 1 },
    summary: {
        gap: 1,
        marginHorizontal: 16,
        marginBottom: 4,
        paddingVertical: 12,
        borderBottomWidth: 1,
        borderColor: theme.colors.divider,
    },
    stop: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: 16, paddingEnd: 12 },
    stopText: { flex: 1, gap: 1, paddingVertical: 8 },
    track: { alignSelf: 'stretch', alignItems: 'center' },
    line: { flex: 1, width: 2 },
    visibleLine: { backgroundColor: theme.colors.divider },
    node: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.full,
        backgroundColor: theme.colors.positiveSurface,
    },
    currentNode: { backgroundColor: theme.colors.actionFill },
}));
