import { StyleSheet } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN, TAB_CONTENT_BOTTOM_PADDING } from '../../theme/layout';

export const CAROUSEL_GAP = 8;
/** The space after the selected card, in which the edge of the next card shows. */
export const TRAILING_MARGIN = 36;

export const styles = StyleSheet.create({
    content: { gap: CAROUSEL_GAP, paddingTop: CARD_GAP, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
    ltr: { paddingStart: SCREEN_MARGIN, paddingEnd: TRAILING_MARGIN },
    rtl: { flexDirection: 'row-reverse', paddingStart: TRAILING_MARGIN, paddingEnd: SCREEN_MARGIN },
});
