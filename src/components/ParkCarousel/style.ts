import { StyleSheet } from 'react-native';
import { CARD_GAP, TAB_CONTENT_BOTTOM_PADDING } from '../../theme/layout';

export const CAROUSEL_GAP = 8;
/** The space after the selected card, in which the edge of the next card shows. */
export const TRAILING_MARGIN = 36;

export const styles = StyleSheet.create({
    content: { gap: CAROUSEL_GAP, paddingTop: CARD_GAP, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
    reversed: { flexDirection: 'row-reverse' },
});
