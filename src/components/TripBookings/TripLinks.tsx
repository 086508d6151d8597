import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { ShareTripSheet } from '../ShareTripSheet/ShareTripSheet';

export function TripLinks({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [isSharing, setIsSharing] = useState(false);

    return (
        <View>
            <SectionHeader title={t('tripDetail.more')} />
            <ListCard>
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
