import { createStyleHook } from '../../theme/createStyleHook';
import { getCardSurface } from '../Card/style';

export const useStyles = createStyleHook((theme) => ({
    row: {
        ...getCardSurface(theme),
        overflow: 'hidden',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: 64,
        paddingEnd: 12,
    },
    picture: { alignSelf: 'stretch', width: 88 },
    narrowPicture: { width: 56 },
    text: { flex: 1, gap: 1, paddingVertical: 10 },
}));
