import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ shadows }) => ({
    contours: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
    // A circle that the badge's scalloped edge covers completely.
    shadow: {
        position: 'absolute',
        top: '6%',
        bottom: '6%',
        start: '6%',
        end: '6%',
        borderRadius: RADII.full,
        boxShadow: `${shadows.overImage}, ${shadows.toast}`,
    },
}));
