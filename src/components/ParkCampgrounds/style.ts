import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    toggle: { paddingHorizontal: 0 },
    row: { gap: 2, paddingVertical: 10 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 12,
        rowGap: 8,
        paddingVertical: 4,
    },
    stackedHeader: { alignItems: 'flex-start', gap: 6, paddingVertical: 4 },
    // A booking status that would leave less width than this basis wraps below the title.
    title: { flexGrow: 1, flexBasis: 120 },
});
