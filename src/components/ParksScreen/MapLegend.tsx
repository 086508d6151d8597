import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { UnvisitedDot, VisitedDot } from '../ParkMap/MapDots';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export const MapLegend = memo(function MapLegend(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.legend}>
            <LegendItem label={t('parks.visited')}>
                <VisitedDot x={0} y={0} />
            </LegendItem>
            <LegendItem label={t('parks.notVisitedYet')}>
                <UnvisitedDot x={0} y={0} />
            </LegendItem>
        </View>
    );
});

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.legendItem}>
            <Svg width={14} height={14} viewBox="-7 -7 14 14">
                {children}
            </Svg>
            <Text preset="caption" color="textSecondary" style={styles.wrappingText}>
                {label}
            </Text>
        </View>
    );
}
