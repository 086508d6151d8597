import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    headerText: { flex: 1 },
});
