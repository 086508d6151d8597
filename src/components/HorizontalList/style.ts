import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    ltr: { flexGrow: 1, flexDirection: 'row' },
    rtl: { flexGrow: 1, flexDirection: 'row-reverse' },
    growingCell: { flexGrow: 1 },
});
