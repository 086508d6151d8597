import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

export const styles = StyleSheet.create({
    row: { paddingBottom: 8 },
    handle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
    },
});
