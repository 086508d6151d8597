import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../store/hooks';
import { useAppTheme } from '../../theme/theme';
import { Text } from '../Text/Text';
import { BAR_COLORS } from './barColor';
import { useStyles } from './style';

export function ChartLegend(): ReactNode {
    const { t, getTemperatureUnit } = useFormatter();
    const { colors } = useAppTheme();
    const styles = useStyles();
    const items = [
        { color: BAR_COLORS.best, label: t('parkMonths.bestTime') },
        { color: BAR_COLORS.peak, label: t('parkMonths.peakCrowds') },
    ];
    return (
        <View aria-hidden style={styles.legend}>
            {items.map(({ color, label }) => (
                <View key={color} style={styles.legendItem}>
                    <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                    <Text preset="caption" color="textSecondary" style={styles.shrink}>
                        {label}
                    </Text>
                </View>
            ))}
            <Text preset="caption" color="textSecondary" style={styles.legendUnit}>
                {getTemperatureUnit()}
            </Text>
        </View>
    );
}
