import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    count: { minWidth: 36 },
});
