import { StyleSheet } from 'react-native';

export const SOURCE_LINK_HEIGHT = 32;

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
        minHeight: SOURCE_LINK_HEIGHT,
        paddingVertical: 6,
    },
    link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2 },
    text: { flexShrink: 1 },
});
