import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Settings } from '../../domain/settings';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { ParkImage } from '../ParkImage/ParkImage';
import { useStyles } from './style';

/** A miniature of the Parks tab. For `system`, one half is light and the other is dark. */
export function ThemePreview({ theme }: { theme: Settings['theme'] }): ReactNode {
    const styles = useStyles();
    const startColors = theme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
    const endColors = theme === 'light' ? LIGHT_COLORS : DARK_COLORS;
    return (
        <View style={styles.preview}>
            <View style={[styles.startHalf, { backgroundColor: startColors.canvas }]}>
                <View style={[styles.titleBar, { backgroundColor: startColors.textPrimary }]} />
                <View style={[styles.parkCard, { backgroundColor: startColors.surface }]}>
                    <ParkImage parkId="acad" size="thumbnail" style={styles.parkPicture} />
                </View>
            </View>
            <View style={[styles.endHalf, { backgroundColor: endColors.canvas }]}>
                <View style={[styles.parkCard, { backgroundColor: endColors.surface }]}>
                    <ParkImage parkId="arch" size="thumbnail" style={styles.parkPicture} />
                </View>
            </View>
            <View style={styles.tabBar} />
        </View>
    );
}
