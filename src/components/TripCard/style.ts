import { createStyleHook } from '../../theme/createStyleHook';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    card: { ...getCardSurface(theme), overflow: 'hidden' },
    picture: { width: '100%', aspectRatio: 2.55 },
    body: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    text: { flexShrink: 1 },
    countdownArea: { position: 'absolute', top: 10, start: 10, end: 10, alignItems: 'flex-end' },
    countdown: { minHeight: 28, paddingHorizontal: 12, boxShadow: theme.shadows.overImage },
    row: { minHeight: 80 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    iconLabel: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
