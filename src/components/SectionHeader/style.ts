import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        minHeight: 60,
        paddingTop: 10,
        paddingBottom: 2,
    },
    text: { flexShrink: 1 },
});
