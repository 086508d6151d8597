import { StyleSheet } from 'react-native';
import { SMALL_BUTTON_HEIGHT } from '../Button/style';

export const styles = StyleSheet.create({
    toggle: { paddingHorizontal: 0 },
    row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
    body: { flex: 1, gap: 2 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SMALL_BUTTON_HEIGHT },
    stackedHeader: { alignItems: 'flex-start', gap: 6, marginBottom: 4 },
    name: { flex: 1 },
});
