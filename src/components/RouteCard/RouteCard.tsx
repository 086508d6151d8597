import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TripRoute } from '../../domain/tripRoute';
import { formatTripLength } from '../../i18n/tripText';
import { useFormatter } from '../../store/hooks';
import { useRouteCostText } from '../EntranceCost/useRouteCostText';
import { FactsCaption } from '../FactsCaption/FactsCaption';
import { ParkImage } from '../ParkImage/ParkImage';
import { Text } from '../Text/Text';
import { CountdownPill } from '../TripCard/CountdownPill';
import { RouteStop } from './RouteStop';
import { useStyles } from './style';

const MAX_PICTURE_COUNT = 5;

/** Consecutive trips as one road trip, with its total dates and entrance cost. */
export const RouteCard = memo(function RouteCard({ route }: { route: TripRoute }): ReactNode {
    const formatter = useFormatter();
    const { t, formatDateRange, joinFacts } = formatter;
    const styles = useStyles();
    const { trips, startDate, endDate } = route;
    const costText = useRouteCostText(trips);

    return (
        <View style={styles.card}>
            <View style={styles.pictures}>
                {trips.slice(0, MAX_PICTURE_COUNT).map(({ id, parkId }) => (
                    <ParkImage key={id} parkId={parkId} size="card" style={styles.picture} />
                ))}
            </View>
            <View style={styles.summary}>
                <Text role="heading" preset="headline">
                    {joinFacts(t('trips.roadTrip'), t('trips.stops', { count: trips.length }))}
                </Text>
                <FactsCaption
                    facts={[
                        formatDateRange(startDate, endDate),
                        formatTripLength(route, formatter),
                    ]}
                />
                {costText ? (
                    <Text preset="caption" color="positiveText" isBold>
                        {costText}
                    </Text>
                ) : null}
            </View>
            <CountdownPill dates={route} />
            {trips.map((trip, index) => (
                <RouteStop
                    key={trip.id}
                    trip={trip}
                    index={index}
                    isLast={index === trips.length - 1}
                />
            ))}
        </View>
    );
});
