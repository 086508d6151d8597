import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: RADII.card,
    },
    message: { flex: 1 },
});
