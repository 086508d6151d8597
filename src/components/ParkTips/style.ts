import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../theme/layout';

export const styles = StyleSheet.create({
    cards: { gap: CARD_GAP },
    directions: { gap: 6 },
    tip: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 12 },
    tipText: { flex: 1 },
});
