import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { resolveTripTitle } from '../../domain/tripTitle';
import { formatTripStatus } from '../../i18n/tripText';
import { useAppNavigation, type ScreenProps, type StackRoutes } from '../../navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { IconButton } from '../Button/IconButton';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { HeroScreen } from '../HeroScreen/HeroScreen';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { SegmentTabs } from '../SegmentTabs/SegmentTabs';
import { TripBookings } from '../TripBookings/TripBookings';
import { TripDays } from '../TripDays/TripDays';
import { TripPacking } from '../TripPacking/TripPacking';
import { TripCaption } from './TripCaption';
import { TripOverview } from './TripOverview';
import { TRIP_TABS, useTripTabs } from './useTripTabs';

const HERO_HEIGHT = 300;

export function TripDetail({ route: { params } }: ScreenProps<'TripDetail'>): ReactNode {
    const trip = useAppSelector((state) => state.trips[params.tripId]);
    return trip ? <TripContent key={trip.id} trip={trip} params={params} /> : <DeletedTripScreen />;
}

interface TripContentProps {
    trip: Trip;
    params: StackRoutes['TripDetail'];
}

function TripContent({ trip, params }: TripContentProps): ReactNode {
    const formatter = useFormatter();
    const { t, formatDateRange, joinFacts } = formatter;
    const navigation = useAppNavigation();
    const isStacked = useIsStackedLayout();
    const today = useAppSelector(selectToday);
    const { tab, selectTab, screenRef, onContentLayout } = useTripTabs(trip, params);

    return (
        <HeroScreen
            ref={screenRef}
            hero={{
                parkId: trip.parkId,
                height: HERO_HEIGHT,
                caption: <TripCaption trip={trip} />,
            }}
            title={resolveTripTitle(trip.title, getPark(trip.parkId))}
            subtitle={joinFacts(
                formatDateRange(trip.startDate, trip.endDate, 'dayMonth'),
                !isStacked && formatTripStatus(trip, today, formatter),
            )}
            renderAction={(isCollapsed) => (
                <IconButton
                    icon="pencil-outline"
                    tone={isCollapsed ? 'surface' : 'brand'}
                    label={t('tripDetail.edit')}
                    onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
                />
            )}
            summary={<TripOverview trip={trip} />}
            tabs={
                <SegmentTabs
                    tabs={TRIP_TABS.map((value) => ({
                        value,
                        label: t(`tripDetail.tabs.${value}`),
                    }))}
                    value={tab}
                    onChange={selectTab}
                />
            }
        >
            <View onLayout={onContentLayout}>
                {tab === 'bookings' && (
                    <TripBookings
                        trip={trip}
                        isFromReminder={params.isFromReminder}
                        pinnedReservationId={params.reservationId}
                    />
                )}
                {tab === 'days' && <TripDays trip={trip} />}
                {tab === 'packing' && <TripPacking trip={trip} />}
            </View>
        </HeroScreen>
    );
}
