import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/layout';

export const styles = StyleSheet.create({
    meter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    dot: { width: 7, height: 7, borderRadius: RADII.full },
    label: { flexShrink: 1, marginStart: 3 },
});
