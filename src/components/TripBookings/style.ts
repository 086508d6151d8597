import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../theme/layout';

export const styles = StyleSheet.create({
    banner: { marginTop: CARD_GAP },
    tickets: { gap: CARD_GAP },
});
