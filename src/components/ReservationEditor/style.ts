import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 12 },
    typeCell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
    typeChip: { minWidth: 100, gap: 4, paddingHorizontal: 6 },
    note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    noteText: { flexShrink: 1 },
    preview: { gap: 4, paddingTop: 4 },
});
