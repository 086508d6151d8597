import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, CENTERED_COLUMN, RADII, SCREEN_MARGIN } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    overlay: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
    headerBackground: { ...StyleSheet.absoluteFill, backgroundColor: colors.canvas },
    hero: {
        overflow: 'hidden',
        justifyContent: 'space-between',
        borderBottomStartRadius: RADII.sheet,
        borderBottomEndRadius: RADII.sheet,
    },
    scrimFade: { height: 60 },
    caption: { ...CENTERED_COLUMN, marginTop: -10, paddingHorizontal: 20, paddingBottom: 16 },
    column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
    summary: { gap: CARD_GAP, paddingTop: CARD_GAP, paddingBottom: 4 },
}));
