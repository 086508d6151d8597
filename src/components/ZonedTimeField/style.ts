import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // The pickers wrap onto separate lines when their values do not fit side by side.
    pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    // The date takes the free width, so the time pickers of all fields align.
    datePicker: { flexGrow: 100, minWidth: '56%', maxWidth: '100%' },
    timePicker: { flexGrow: 1, minWidth: '38%', maxWidth: '100%' },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 12,
        paddingTop: 2,
    },
    error: { width: '100%' },
    clearButton: { marginStart: 'auto', paddingHorizontal: 4 },
});
