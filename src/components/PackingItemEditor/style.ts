import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
    chip: { flexGrow: 1, minWidth: '48%' },
});
