import { StyleSheet } from 'react-native';

const ICON_COLUMN_WIDTH = 48;

export const styles = StyleSheet.create({
    toggle: { paddingHorizontal: 0 },
    row: { gap: 4, paddingVertical: 12 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    stackedHeader: { alignItems: 'flex-start', gap: 8 },
    fill: { flex: 1 },
    status: { maxWidth: '30%' },
    indented: { paddingStart: ICON_COLUMN_WIDTH },
});
