import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, RADII } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    content: { gap: CARD_GAP },
    options: { gap: 8 },
    option: { ...getCardSurface(theme), gap: 8, padding: 14 },
    optionBody: { flexDirection: 'row', gap: 12 },
    optionText: { flex: 1, gap: 8 },
    pill: { alignSelf: 'flex-start' },
    addIcon: {
        alignSelf: 'flex-end',
        padding: 6,
        borderRadius: RADII.full,
        backgroundColor: theme.colors.actionFill,
    },
}));
