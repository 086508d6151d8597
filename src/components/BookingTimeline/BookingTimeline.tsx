import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isPausedBooking } from '../../domain/computedBookings';
import type { Trip } from '../../domain/trip';
import { selectApplicableReservations } from '../../store/bookingWindows.selectors';
import { useAppSelector } from '../../store/hooks';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { BookingHelp } from './BookingHelp';
import { EntryNoticeCard } from './EntryNoticeCard';
import { useStyles } from './style';
import { TripOpenings } from './TripOpenings';

/** The whole "When to book" section, with its header and the entry reservation notice. */
export const BookingTimeline = memo(function BookingTimeline({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const reservations = useAppSelector(
        (state) => selectApplicableReservations(state, trip),
        shallowEqual,
    );

    return (
        <View>
            <SectionHeader title={t('booking.title')} action={<BookingHelp />} />
            <View style={styles.sections}>
                <EntryNoticeCard trip={trip} reservations={reservations} />
                {reservations.filter(isPausedBooking).map(({ id, name }) => (
                    <StatusBanner
                        key={id}
                        icon="bell-sleep-outline"
                        message={t('booking.paused', { name })}
                    />
                ))}
                <TripOpenings trip={trip} reservations={reservations} />
            </View>
        </View>
    );
});
