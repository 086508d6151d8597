import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    card: { overflow: 'hidden', gap: 10 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
});
