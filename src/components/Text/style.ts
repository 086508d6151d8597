import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    center: { textAlign: 'center' },
    // In React Native, `right` is the end edge.
    end: { textAlign: 'right' },
    bold: { fontWeight: '700' },
});
