import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';

export function NothingToBookCard({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const openBrowser = useOpenBrowser();
    const { name, reserveUrl } = getPark(trip.parkId);
    return (
        <ListCard>
            <ListRow
                icon="calendar-search"
                title={t('booking.searchBookingSite')}
                subtitle={t('booking.nothingToBook')}
                onPress={() => openBrowser({ url: reserveUrl, title: name, tripId: trip.id })}
            />
        </ListCard>
    );
}
