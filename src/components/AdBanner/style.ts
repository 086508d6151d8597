import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, RADII } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

const CREATIVE_WIDTH = 320;
const CREATIVE_HEIGHT = 50;

export const useStyles = createStyleHook((theme) => ({
    card: { ...getCardSurface(theme), alignItems: 'center', marginTop: CARD_GAP, padding: 12 },
    content: { width: '100%', maxWidth: CREATIVE_WIDTH, gap: 8, paddingBottom: 4 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    advertiser: { flex: 1 },
    creative: {
        aspectRatio: CREATIVE_WIDTH / CREATIVE_HEIGHT,
        overflow: 'hidden',
        borderRadius: RADII.panel,
        backgroundColor: theme.colors.surfaceMuted,
    },
    answers: { gap: 8 },
    horizontalAnswers: { flexDirection: 'row' },
    horizontalAnswer: { flex: 1 },
}));
