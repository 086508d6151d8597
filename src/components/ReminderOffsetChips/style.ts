import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 12 },
    chip: { flexGrow: 1, gap: 4, paddingHorizontal: 9 },
    twoColumnChip: { minWidth: '48%' },
    threeColumnChip: { minWidth: '30%' },
});
