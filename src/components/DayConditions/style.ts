import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../theme/layout';

export const styles = StyleSheet.create({
    card: { marginTop: CARD_GAP },
    conditionRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    conditionText: { flex: 1 },
});
