import { createStyleHook } from '../../theme/createStyleHook';
import { SCREEN_MARGIN } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

const CARD_HEIGHT = 56;
const ROW_PADDING = 6;
export const CATEGORY_ROW_HEIGHT = ROW_PADDING + CARD_HEIGHT;

export const useStyles = createStyleHook((theme) => ({
    row: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: ROW_PADDING },
    card: {
        ...getCardSurface(theme),
        // The scroll view would clip the shadow.
        boxShadow: undefined,
        overflow: 'hidden',
        flexDirection: 'row',
        minHeight: CARD_HEIGHT,
    },
    picture: { width: CARD_HEIGHT },
    text: { justifyContent: 'center', paddingStart: 12, paddingEnd: 16 },
}));
