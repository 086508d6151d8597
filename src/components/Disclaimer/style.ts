import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    disclaimer: { gap: 4, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 8 },
});
