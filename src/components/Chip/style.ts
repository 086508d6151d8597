import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const CHIP_HEIGHT = 36;

export const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: RADII.sheet,
    },
    overlay: { ...StyleSheet.absoluteFill, borderRadius: RADII.sheet, pointerEvents: 'none' },
    label: { flexShrink: 1 },
});
