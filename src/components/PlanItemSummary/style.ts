import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    summary: { gap: 1 },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
        rowGap: 2,
    },
    fact: { flexShrink: 1 },
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    headerText: { flex: 1 },
});
