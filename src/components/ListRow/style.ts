import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 9 },
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
    },
    stackedBody: { flex: 1, alignItems: 'flex-start', gap: 6 },
    // The glyph has its own horizontal padding.
    chevron: { marginStart: -8 },
    text: { flexShrink: 1, maxWidth: '100%' },
});
