import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../theme/layout';

export const styles = StyleSheet.create({ cards: { gap: CARD_GAP } });
