import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PARKS } from '../../catalog/parks';
import { sortParksByDistance } from '../../domain/geography';
import type { Park } from '../../domain/park';
import { useAppNavigation } from '../../navigation/routes';
import { useFormatter } from '../../store/hooks';
import { PictureRow } from '../PictureRow/PictureRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { useStyles } from './style';

const NEARBY_PARK_COUNT = 3;

export function NearbyParks({ origin }: { origin: Park }): ReactNode {
    const { t, formatDistance, formatStates, joinFacts } = useFormatter();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const nearbyParks = sortParksByDistance(origin, PARKS).slice(0, NEARBY_PARK_COUNT);
    return (
        <>
            <SectionHeader
                title={t('parkDetail.nearbyTitle')}
                caption={t('parkDetail.nearbyCaption')}
            />
            <View style={styles.nearbyList}>
                {nearbyParks.map(({ park, distanceMi }) => (
                    <PictureRow
                        key={park.id}
                        parkId={park.id}
                        title={park.name}
                        subtitle={joinFacts(formatDistance(distanceMi), formatStates(park.states))}
                        onPress={() => navigation.push('ParkDetail', { parkId: park.id })}
                    />
                ))}
            </View>
        </>
    );
}
