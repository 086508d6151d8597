import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Hike } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { DifficultyMeter } from '../DifficultyMeter/DifficultyMeter';
import type { IconName } from '../Icon/Icon';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { Text } from '../Text/Text';
import { FactTile } from './FactTile';
import { useStyles } from './style';

const ROUTE_ICONS: Record<Hike['route'], IconName> = {
    out_and_back: 'swap-horizontal',
    loop: 'refresh',
    one_way: 'arrow-right',
};

export function HikeFacts({ hike }: { hike: Hike }): ReactNode {
    const { t, formatDistance, formatElevation } = useFormatter();
    const styles = useStyles();
    const { distanceMi, elevationGainFt, difficulty, route, isPermitRequired } = hike;
    return (
        <>
            {isPermitRequired && (
                <StatusBanner
                    tone="attention"
                    icon="ticket-confirmation"
                    message={t('parkOutings.permitRequired')}
                />
            )}
            <View style={styles.factGrid}>
                <FactTile icon="map-marker-path" label={t('parkOutings.totalDistance')}>
                    <Text preset="headline">{formatDistance(distanceMi)}</Text>
                </FactTile>
                {elevationGainFt !== undefined && (
                    <FactTile icon="trending-up" label={t('parkOutings.elevationGain')}>
                        <Text preset="headline">{formatElevation(elevationGainFt)}</Text>
                    </FactTile>
                )}
                <FactTile icon="hiking" label={t('parkOutings.difficulty')}>
                    <DifficultyMeter difficulty={difficulty} preset="headline" />
                </FactTile>
                <FactTile icon={ROUTE_ICONS[route]} label={t('parkOutings.route')}>
                    <Text preset="headline">{t(`parkOutings.routeKinds.${route}`)}</Text>
                </FactTile>
            </View>
        </>
    );
}
