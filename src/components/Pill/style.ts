import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        maxWidth: '100%',
        minHeight: 24,
        paddingHorizontal: 9,
        paddingVertical: 3,
        borderRadius: 14,
    },
    label: { flexShrink: 1 },
});
