import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        minHeight: 56,
        paddingTop: 10,
        paddingBottom: 2,
    },
    title: { flexShrink: 1 },
    // The padding separates a wrapped caption from the content below the header.
    caption: { flexShrink: 1, paddingVertical: 4 },
});
