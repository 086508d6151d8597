import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { resolveTripTitle } from '../../domain/tripTitle';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNextParks, selectNextStop } from '../../store/trips.selectors';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { ShareTripSheet } from '../ShareTripSheet/ShareTripSheet';

const SUGGESTION_COUNT = 3;

export function TripLinks({ trip }: { trip: Trip }): ReactNode {
    const { t } = useFormatter();
    const navigation = useAppNavigation();
    const nextStop = useAppSelector((state) => selectNextStop(state, trip));
    const [isSharing, setIsSharing] = useState(false);

    return (
        <View>
            <SectionHeader title={t('tripDetail.more')} />
            <ListCard>
                {nextStop ? <NextStopRow nextStop={nextStop} /> : <AddNextParkRow trip={trip} />}
                <ListRow
                    icon="book-open-page-variant-outline"
                    title={t('tripDetail.parkGuide')}
                    subtitle={getPark(trip.parkId).fullName}
                    onPress={() => navigation.navigate('ParkDetail', { parkId: trip.parkId })}
                />
                <ListRow
                    icon="share-variant-outline"
                    title={t('tripShare.title')}
                    subtitle={t('tripShare.summary')}
                    onPress={() => setIsSharing(true)}
                />
            </ListCard>
            {isSharing && <ShareTripSheet trip={trip} onClose={() => setIsSharing(false)} />}
        </View>
    );
}

function AddNextParkRow({ trip }: { trip: Trip }): ReactNode {
    const { t, formatList } = useFormatter();
    const navigation = useAppNavigation();
    const nextParks = useAppSelector((state) => selectNextParks(state, trip));
    const names = nextParks.slice(0, SUGGESTION_COUNT).map(({ park }) => park.name);
    return (
        <ListRow
            icon="map-marker-plus-outline"
            title={t('tripDetail.addNextPark')}
            subtitle={t('tripDetail.nearestParks', { parks: formatList(names) })}
            onPress={() => navigation.navigate('NextParkPicker', { tripId: trip.id })}
        />
    );
}

function NextStopRow({ nextStop }: { nextStop: Trip }): ReactNode {
    const { t, formatDateRange, joinFacts } = useFormatter();
    const navigation = useAppNavigation();
    const { id, parkId, title, startDate, endDate } = nextStop;
    return (
        <ListRow
            icon="map-marker-path"
            title={t('tripDetail.nextStop')}
            subtitle={joinFacts(
                resolveTripTitle(title, getPark(parkId)),
                formatDateRange(startDate, endDate, 'dayMonth'),
            )}
            onPress={() => navigation.push('TripDetail', { tripId: id })}
        />
    );
}
