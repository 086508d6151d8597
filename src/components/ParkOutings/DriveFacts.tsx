import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Drive } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { FactTile } from './FactTile';
import { useStyles } from './style';

export function DriveFacts({ drive }: { drive: Drive }): ReactNode {
    const { t, formatDistance } = useFormatter();
    const styles = useStyles();
    const { lengthMi, season, vehicleLimits } = drive;
    return (
        <View style={styles.factGrid}>
            <FactTile icon="map-marker-path" label={t('parkOutings.length')}>
                <Text preset="headline">{formatDistance(lengthMi)}</Text>
            </FactTile>
            <FactTile icon="calendar-blank-outline" label={t('parkOutings.season')}>
                <Prose preset="headline">{season}</Prose>
            </FactTile>
            {vehicleLimits && (
                <FactTile isWide icon="car-outline" label={t('parkOutings.vehicleLimits')}>
                    <Prose>{vehicleLimits}</Prose>
                </FactTile>
            )}
        </View>
    );
}
