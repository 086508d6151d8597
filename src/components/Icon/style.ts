import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/layout';

export const styles = StyleSheet.create({
    mirrored: { transform: [{ scaleX: -1 }] },
    tile: { borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
});
