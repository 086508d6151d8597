import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../theme/layout';

export const styles = StyleSheet.create({
    field: { gap: 10, paddingTop: 12, paddingBottom: 14 },
    aboutCard: { marginTop: CARD_GAP },
});
